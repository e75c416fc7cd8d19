export default function EmptyAsset() {
  return null;
}
