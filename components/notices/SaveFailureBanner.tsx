import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { isJobActive, type ExportJob } from "../../lib/save/exportJob";
import { useAppCore } from "../AppCoreContext";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { SaveFailureCard } from "./SaveFailureCard";

/**
 * Not modal, so that the user can delete photos to free disk space. It stays
 * visible during a retry, because hiding it moves the whole screen.
 */
export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { exportQueue } = useAppCore();
  const jobs = useStore(exportQueue.jobs);
  // Copies from before `retryJob`, which clears `failure`.
  const [retriedJobs, setRetriedJobs] = useState<ExportJob[]>([]);
  // Excludes a job that fails while the confirmation is visible.
  const [jobsToDiscard, setJobsToDiscard] = useState<ExportJob[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  const failedJobs = jobs.filter(({ status }) => status === "failed");
  const activeIds = jobs.filter(isJobActive).map(({ id }) => id);
  const activeRetries = retriedJobs.filter(({ id }) => activeIds.includes(id));
  const unsavedJobs = [...activeRetries, ...failedJobs];
  const failure = unsavedJobs.at(-1)?.failure;

  function handleRetry(): void {
    setRetriedJobs(failedJobs);
    failedJobs.forEach(({ id }) => exportQueue.retryJob(id));
  }

  function handleDiscard(): void {
    setJobsToDiscard(failedJobs);
    setIsConfirming(true);
  }

  return (
    <>
      {failure && (
        <SaveFailureCard
          failure={failure}
          photoCount={unsavedJobs.length}
          isRetrying={activeRetries.length > 0}
          onRetry={handleRetry}
          onDiscard={handleDiscard}
        />
      )}
      <ConfirmationSheet
        title={t("saveFailure.discardTitle", { count: jobsToDiscard.length })}
        message={t("saveFailure.discardMessage")}
        confirmLabel={t("saveFailure.discardConfirm", {
          count: jobsToDiscard.length,
        })}
        visible={isConfirming}
        onConfirm={() =>
          jobsToDiscard.forEach(({ id }) => exportQueue.discardJob(id))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
