import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AuthenticatedImage } from "../../components/AuthenticatedImage";
import { Icon } from "../../components/Icon";
import { createStyles } from "../../theme/createStyles";
import { RADIUS } from "../../theme/metrics";
import { getPhotoSource } from "./photoLists";
import { describePhoto } from "./photoText";

type PhotoThumbnailProps = {
  photo: Photo;
  workspaceId: string;
  isSmall?: boolean;
  /** Badges, positioned over the image. */
  children?: ReactNode;
};

export function PhotoThumbnail({
  photo,
  workspaceId,
  isSmall,
  children,
}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {photo.redactReason === null ? (
        <AuthenticatedImage
          source={getPhotoSource(photo, workspaceId, "thumbnail")}
          accessibilityLabel={describePhoto(photo)}
          isSmall={isSmall}
          style={[StyleSheet.absoluteFill, !isSmall && styles.image]}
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
