import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/form/fields";
import { Form } from "../../../components/form/Form";
import { FormError } from "../../../components/form/FormError";
import { FormErrorNotice } from "../../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../../components/form/FormSubmitButton";
import { IconContainer } from "../../../components/IconContainer";
import { ListItem } from "../../../components/ListItem";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import { showErrorToast } from "../../../components/toast";
import { useDependencies } from "../../../hooks/useDependencies";
import { fetchVerifierKeys } from "../../../services/integrity";
import { type BundleInput, checkBundle, type CheckedBundle } from "./checkBundle";

type BundleFormProps = {
  initialInput: BundleInput | undefined;
  onChecked: (input: BundleInput, bundle: CheckedBundle) => void;
};

const PASTE_FIELD_PROPS = { isOptional: true, autoCapitalize: "none", autoCorrect: false } as const;

export function BundleForm({ initialInput, onChecked }: BundleFormProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient, documentPicker } = useDependencies();
  const [file, setFile] = useState(initialInput?.file);
  const [progress, setProgress] = useState(0);

  async function chooseFile(): Promise<void> {
    setFile((await documentPicker.pickDocument([".zip"])) ?? file);
  }

  async function submitBundle(values: Omit<BundleInput, "file">): Promise<void> {
    if (!file) throw new FormError(t("audit.verifier.fileRequired"));
    const input = { ...values, file };
    onChecked(input, await checkBundle(input, setProgress));
  }

  return (
    <Form
      draftKey={null}
      initialValues={{ key: initialInput?.key ?? "", checkpoint: initialInput?.checkpoint ?? "" }}
      onSubmit={submitBundle}
    >
      {({ isSubmitting, setFieldValue }) => (
        <Card gap={16}>
          <Text color="onSurfaceVariant">{t("audit.verifier.introduction")}</Text>
          <ListItem
            variant="inset"
            leading={<IconContainer icon={file ? "Archive" : "DocumentUpload"} size={48} />}
            title={file?.name ?? t("audit.verifier.choose")}
            subtitle={t(file ? "audit.verifier.replaceHint" : "audit.verifier.chooseHint")}
            hasChevron
            onPress={() => void chooseFile().catch(showErrorToast)}
          />
          <FormTextField
            name="key"
            label={t("audit.verifier.key")}
            hint={t("audit.verifier.keyHint")}
            {...PASTE_FIELD_PROPS}
          />
          <Button
            label={t("audit.verifier.useServerKey")}
            icon="Key"
            variant="tonal"
            style={styles.keyButton}
            onPress={() =>
              void fetchVerifierKeys(apiClient)
                .then((keys) => setFieldValue("key", keys.join(" ")))
                .catch(showErrorToast)
            }
          />
          <FormTextField
            name="checkpoint"
            label={t("audit.verifier.checkpoint")}
            hint={t("audit.verifier.checkpointHint")}
            isMultiline
            {...PASTE_FIELD_PROPS}
          />
          <FormErrorNotice />
          {isSubmitting && (
            <ProgressBar progress={progress} accessibilityLabel={t("audit.verifier.progress")} />
          )}
          <FormSubmitButton label={t("audit.verifier.submit")} icon="ShieldSearch" size="large" />
        </Card>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({ keyButton: { alignSelf: "flex-start", marginTop: -6 } });
