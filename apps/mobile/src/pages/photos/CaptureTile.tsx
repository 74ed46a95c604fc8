import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ScalePressable } from "../../components/ScalePressable";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { usePhotoCapture } from "./usePhotoCapture";

export function CaptureTile(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { takePhoto, chooseFromLibrary } = usePhotoCapture();

  return (
    <Card padding={7} gap={8} style={styles.card}>
      <ScalePressable onPress={takePhoto} style={styles.camera}>
        <View style={styles.icon}>
          <Icon name="Camera" size={30} color="onPrimary" isBold />
        </View>
        <Text
          variant={isCompact ? "titleMedium" : "titleLarge"}
          color="onPrimaryContainer"
          align="center"
        >
          {t("photos.takePhoto")}
        </Text>
        {!isCompact && (
          <Text variant="label" color="onPrimaryContainer" align="center">
            {t("photos.takePhotoHint")}
          </Text>
        )}
      </ScalePressable>
      <Button
        label={isCompact ? t("photos.viewer.sources.library") : t("photos.chooseFromLibrary")}
        accessibilityLabel={t("photos.chooseFromLibrary")}
        icon="GalleryAdd"
        variant="tonal"
        onPress={chooseFromLibrary}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  camera: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 16,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    borderRadius: RADIUS.photo,
    backgroundColor: colors.primaryContainer,
  },
  icon: {
    alignItems: "center",
    justifyContent: "center",
    width: 64,
    height: 64,
    marginBottom: 8,
    borderRadius: 20,
    backgroundColor: colors.primary,
  },
}));
