/** The address of a screen in the browser app. Mail links never derive from a request header. */
export function buildAppUrl(publicUrl: string, path: string): string {
  return new URL(`/app/${path}`, publicUrl).href;
}
