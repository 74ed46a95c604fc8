import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { ImageSource } from "../domain/ImageCache";
import { useImageUri } from "../hooks/useImageUri";
import { createStyles } from "../theme/createStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";

type ImageOptions = {
  accessibilityLabel: string;
  contentFit?: "cover" | "contain" | "fill";
  onLoad?: () => void;
};

type CachedImageProps = ImageOptions & {
  uri: string;
  /** Keeps the full resolution, where expo-image would scale the bitmap to the view's size. */
  isZoomable: boolean;
};

type AuthenticatedImageProps = ImageOptions & {
  source: ImageSource;
  /** Leaves out the explanation of a missing image, where there is no room for it. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_BY_STATUS = {
  loading: "Gallery",
  offline: "CloudCross",
  failed: "GallerySlash",
  mismatch: "ShieldCross",
} as const;

/** Fills its parent with a file from the image cache. */
export function CachedImage({ uri, isZoomable, ...options }: CachedImageProps): ReactElement {
  // With a disk cache, expo-image would keep a copy that a redaction does not erase.
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      allowDownscaling={!isZoomable}
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...options}
    />
  );
}

export function AuthenticatedImage({
  source,
  isSmall = false,
  style,
  ...options
}: AuthenticatedImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const image = useImageUri(source);

  if (image.status === "ready") {
    return (
      <View style={[styles.frame, style]}>
        <CachedImage uri={image.uri} isZoomable={source.kind === "drawing"} {...options} />
      </View>
    );
  }

  const isMismatch = image.status === "mismatch";
  return (
    <View style={[styles.frame, styles.placeholder, style]} aria-busy={image.status === "loading"}>
      <Icon
        name={ICON_BY_STATUS[image.status]}
        size={22}
        color={isMismatch ? "error" : "outline"}
      />
      {image.status !== "loading" && !isSmall && (
        <Text
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          color={isMismatch ? "error" : "onSurfaceVariant"}
        >
          {t(`photos.image.${image.status}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: "hidden" },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 8,
    backgroundColor: colors.surfaceVariant,
  },
}));
