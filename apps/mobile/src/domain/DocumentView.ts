import type { ComponentType } from "react";

export type DocumentViewProps = { url: string; title: string };

/** Fills its parent with a page of the Hazroom server, such as the PDF viewer. */
export type DocumentView = ComponentType<DocumentViewProps>;
