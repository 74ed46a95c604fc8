import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import type { DocumentViewProps } from "../../domain/DocumentView";

export function NativeDocumentView({ url, title }: DocumentViewProps): ReactElement {
  // `incognito` keeps a confidential report out of the WebView's disk cache.
  return <WebView source={{ uri: url }} aria-label={title} incognito style={styles.webView} />;
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
