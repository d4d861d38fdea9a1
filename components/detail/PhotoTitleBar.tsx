import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getPhotoTitle } from "../../lib/detail/getPhotoTitle";
import { formatDay } from "../../lib/localization/formatDay";
import { isBurst, type PhotoGroup } from "../../lib/photos/bursts";
import type { Photo } from "../../lib/photos/photo";
import { useAppCore } from "../AppCoreContext";
import { IconButton } from "../ui/IconButton";
import { Sheet } from "../ui/Sheet";
import { TitleBar } from "../ui/TitleBar";
import { PhotoInformation } from "./PhotoInformation";

interface PhotoTitleBarProps {
  group: PhotoGroup;
  photo: Photo;
}

export function PhotoTitleBar({ group, photo }: PhotoTitleBarProps): ReactNode {
  const { t } = useTranslation();
  const now = useStore(useAppCore().clock.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = new Date(photo.createdAt);
  const subtitle = isBurst(group)
    ? t("detail.burstFrame", {
        frameNumber: group.frames.indexOf(photo) + 1,
        frameCount: group.frames.length,
      })
    : `${formatDay(t, date, now)} · ${t("detail.time", { date })}`;

  return (
    <>
      <TitleBar
        title={getPhotoTitle(t, photo)}
        subtitle={subtitle}
        action={
          <IconButton
            icon="information"
            label={t("detail.information")}
            color="text"
            fill="controlFill"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Sheet
        title={t("detail.information")}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PhotoInformation photo={photo} />
      </Sheet>
    </>
  );
}
