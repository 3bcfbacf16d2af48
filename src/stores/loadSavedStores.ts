import { useFavouritesStore } from './favouritesStore'
import { useActiveServerStore } from './sessionStore'
import { useSettingsStore } from './settingsStore'

/** Reads every saved store from the device, at launch and after all local data has been deleted. */
export async function loadSavedStores(): Promise<void> {
  await Promise.all([useSettingsStore, useActiveServerStore, useFavouritesStore].map((store) => store.load()))
}
