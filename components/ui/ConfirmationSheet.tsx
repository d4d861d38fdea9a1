import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallow } from "zustand/shallow";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  visible: boolean;
  onConfirm: () => void;
  /** Called on cancellation, and also before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  visible,
  onConfirm,
  onClose,
  ...currentTexts
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  // `onConfirm` can change a count in the texts, so a closing sheet keeps its own.
  const [texts, setTexts] = useState(currentTexts);
  if (visible && !shallow(texts, currentTexts)) setTexts(currentTexts);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={texts.title} visible={visible} onClose={onClose}>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {texts.message}
      </AppText>
      <Button
        label={texts.confirmLabel}
        variant="destructive"
        onPress={handleConfirm}
      />
      <Button label={t("common.cancel")} variant="text" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
