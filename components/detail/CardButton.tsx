import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { createCard, type Card } from "../../lib/detail/createCard";
import { fitSize } from "../../lib/imaging/size";
import type { Photo } from "../../lib/photos/photo";
import { CARD_SIZE } from "../../lib/rendering/cardLayout";
import type { DocumentPath } from "../../lib/storage/fileStore";
import { CROSS_FADE_MS, DARK_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LoadingPanel } from "../ui/LoadingPanel";
import { Sheet } from "../ui/Sheet";
import { OptionButton } from "./OptionButton";
import type { VisiblePhoto } from "./visiblePhoto";

/** The preview's largest size, as fractions of the screen's. */
const PREVIEW_FRACTIONS = { width: 0.82, height: 0.5 };

function CardPreview(props: {
  photo: Photo;
  beforePath: DocumentPath;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { photoSharer, services } = useAppCore();
  const { width, height } = useSafeAreaFrame();
  // Only `retryRendering` replaces it, so an update of `photo` renders no new card.
  const [request, setRequest] = useState(props);
  const [card, setCard] = useState<Card | "rendering" | "failed">("rendering");

  useEffect(() => {
    void createCard(request.photo, request.beforePath, i18n, services).then(
      (result) => setCard(result ?? "failed"),
    );
  }, [i18n, request, services]);

  function retryRendering(): void {
    setCard("rendering");
    setRequest({ ...props });
  }

  const previewSize = fitSize(CARD_SIZE, {
    width: width * PREVIEW_FRACTIONS.width,
    height: height * PREVIEW_FRACTIONS.height,
  });
  return (
    <>
      <View style={[styles.preview, previewSize]}>
        {card === "rendering" && <LoadingPanel label={t("card.loading")} />}
        {card === "failed" && (
          <View style={styles.failure}>
            <IconTile icon="warning" tint="warning" size={56} />
            <AppText variant="label" color="secondaryText" isCentered>
              {t("card.failed")}
            </AppText>
          </View>
        )}
        {typeof card === "object" && (
          <Image
            accessible
            accessibilityLabel={t("card.open")}
            source={card.dataUri}
            cachePolicy="none"
            transition={CROSS_FADE_MS}
            style={previewSize}
          />
        )}
      </View>
      {card === "failed" ? (
        <Button label={t("common.tryAgain")} onPress={retryRendering} />
      ) : (
        <Button
          label={t("card.share")}
          icon="share-outline"
          isDisabled={card === "rendering"}
          onPress={() => {
            if (card !== "rendering")
              void photoSharer.shareImage(card.bytes, card.fileName);
          }}
        />
      )}
    </>
  );
}

/** Its sheet stays open during a share, since iOS presents the share sheet from it. */
export function CardButton({
  photo,
  paths: { beforePath, afterPath },
}: VisiblePhoto): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <OptionButton
        label={t("card.open")}
        icon="images-outline"
        isDisabled={beforePath === null || afterPath === null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t("card.title")}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {beforePath && <CardPreview photo={photo} beforePath={beforePath} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: "center",
    justifyContent: "center",
    marginBottom: 14,
    overflow: "hidden",
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.raisedCard,
    pointerEvents: "none",
  },
  failure: { alignItems: "center", gap: 12, padding: 24 },
});
