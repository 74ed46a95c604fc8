export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
};
