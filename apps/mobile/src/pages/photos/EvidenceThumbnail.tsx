import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isInGallery } from "./photoLists";
import { PhotoStateBadge } from "./PhotoStateBadge";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** A small thumbnail, with a badge only if the photo is unsynced, withdrawn or redacted. */
export function EvidenceThumbnail(props: ComponentProps<typeof PhotoThumbnail>): ReactNode {
  const { photo, children } = props;
  return (
    <PhotoThumbnail {...props} isSmall>
      {(photo.number === null || !isInGallery(photo)) && (
        <View style={styles.badge}>
          <PhotoStateBadge photo={photo} isNarrow />
        </View>
      )}
      {children}
    </PhotoThumbnail>
  );
}

const styles = StyleSheet.create({ badge: { position: "absolute", left: 4, right: 4, bottom: 4 } });
