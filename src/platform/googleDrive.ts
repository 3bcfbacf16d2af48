import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage'
import { createDriveSync, type GoogleAccount } from '@/lib/sync/driveSync'
import type { ServerSync } from '@/types/sync'

export const openDrive = (account: GoogleAccount): ServerSync =>
  createDriveSync(new CloudStorage(CloudStorageProvider.GoogleDrive, { scope: CloudStorageScope.AppData }), account)
