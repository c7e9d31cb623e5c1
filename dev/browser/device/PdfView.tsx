import type { PdfViewProps } from '../../../src/device';

const STYLE = { flex: 1, border: 0 };

export function PdfView({ uri, title }: PdfViewProps) {
  return <iframe title={title} src={uri} style={STYLE} />;
}
