import { CloudKVStorage, CloudStorage, CloudStorageProvider } from 'react-native-cloud-storage'
import { createICloudSync } from '@/lib/sync/iCloudSync'

export const iCloudSync = createICloudSync(
  new CloudKVStorage(CloudStorageProvider.ICloud),
  new CloudStorage(CloudStorageProvider.ICloud),
)
