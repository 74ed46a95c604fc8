import type { ReactElement } from "react";
import type { DocumentViewProps } from "../../domain/DocumentView";

export function WebDocumentView({ url, title }: DocumentViewProps): ReactElement {
  return <iframe src={url} title={title} style={{ flex: 1, width: "100%", border: 0 }} />;
}
