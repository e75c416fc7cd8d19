export function SmsPanel(_props: { layout: 'sidebar' | 'banner' }) {
  return null;
}
