import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useColors } from "../components/ui/appearance";
import { Button } from "../components/ui/Button";
import { IconTile } from "../components/ui/IconTile";
import { MessagePanel } from "../components/ui/MessagePanel";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar style="auto" />
      <MessagePanel
        illustration={<IconTile icon="warning" tint="warning" size={96} />}
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button label={t("common.tryAgain")} onPress={resetErrorBoundary} />
      </MessagePanel>
    </View>
  );
}
