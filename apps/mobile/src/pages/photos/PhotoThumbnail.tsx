import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AuthenticatedImage } from "../../components/AuthenticatedImage";
import { Icon } from "../../components/Icon";
import { createStyles } from "../../theme/createStyles";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { getPhotoSource } from "./photoLists";
import { describePhoto } from "./photoText";

type PhotoThumbnailProps = {
  photo: Photo;
  workspaceId: string;
  isSmall?: boolean;
  /** Badges, positioned over the image. */
  children?: ReactNode;
};

/** In a narrower window a tile cannot hold the explanation of a missing image above its badge. */
const MIN_WIDTH_FOR_EXPLANATION = 380;

export function PhotoThumbnail({
  photo,
  workspaceId,
  isSmall,
  children,
}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const hasExplanation = useLayout().width >= MIN_WIDTH_FOR_EXPLANATION && !isSmall;
  return (
    <View style={styles.frame}>
      {photo.redactReason === null ? (
        <AuthenticatedImage
          source={getPhotoSource(photo, workspaceId, "thumbnail")}
          accessibilityLabel={describePhoto(photo)}
          isSmall={!hasExplanation}
          style={[StyleSheet.absoluteFill, hasExplanation && styles.image]}
        />
      ) : (
        <Icon name="EyeSlash" size={22} color="outline" />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 4 / 3,
    overflow: "hidden",
    borderRadius: RADIUS.photo,
    backgroundColor: colors.surfaceVariant,
  },
  // Keeps the explanation of a missing image clear of the badge.
  image: { paddingBottom: 32 },
}));
