import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { BundleForm } from "./verifier/BundleForm";
import { BundleReportCard } from "./verifier/BundleReportCard";
import { BundleTrail } from "./verifier/BundleTrail";
import type { BundleInput, CheckedBundle } from "./verifier/checkBundle";

const FORM_WIDTH = 620;

export function VerifierScreen(): ReactNode {
  const { t } = useTranslation();
  const [lastInput, setLastInput] = useState<BundleInput>();
  const [bundle, setBundle] = useState<CheckedBundle>();
  const heading = { title: t("audit.verifier.title"), subtitle: t("audit.verifier.subtitle") };
  const reportCard = bundle && (
    <BundleReportCard
      report={bundle.report}
      hasOlderCheckpoint={Boolean(lastInput?.checkpoint)}
      onRestart={() => setBundle(undefined)}
    />
  );

  // The events of a bundle that failed are not shown, so that nobody takes them for the record.
  if (bundle && bundle.report.status !== "invalid") {
    return (
      <Screen {...heading}>
        <BundleTrail events={bundle.events} overview={reportCard} />
      </Screen>
    );
  }
  return (
    <Screen {...heading} isScrollable maxWidth={FORM_WIDTH}>
      {reportCard ?? (
        <BundleForm
          initialInput={lastInput}
          onChecked={(input, checkedBundle) => {
            setLastInput(input);
            setBundle(checkedBundle);
          }}
        />
      )}
    </Screen>
  );
}
