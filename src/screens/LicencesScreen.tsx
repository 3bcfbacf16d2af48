export default function LicencesScreen() {
  return null
}
