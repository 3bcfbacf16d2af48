/** Where the stand-in for Google Drive is served, on the page's own origin. */
export const CLOUD_PATH = '/cloud'
