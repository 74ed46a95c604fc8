import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormRadioGroup, FormTextField } from "../../components/form/fields";
import { Form } from "../../components/form/Form";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { createTextSchema } from "../../components/form/validation";
import { useDependencies } from "../../hooks/useDependencies";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { createWorkspace } from "../../services/workspaces";
import { useOpenWorkspace } from "./useOpenWorkspace";

type WorkspaceValues = { name: string; engineerAnswer: "yes" | "no" | null };

const INITIAL_VALUES: WorkspaceValues = { name: "", engineerAnswer: null };

/** A collapsible card starts as a button. Once it is open it stays open, so typing is never lost. */
export function NewWorkspaceCard({ isCollapsible }: { isCollapsible: boolean }): ReactElement {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const refreshWorkspace = useRefreshWorkspace();
  const openWorkspace = useOpenWorkspace();
  // One id for every attempt, so that retrying after a lost response creates no second workspace.
  const [id] = useState(generateId);
  const [isOpen, setIsOpen] = useState(!isCollapsible);

  async function submitWorkspace({ name, engineerAnswer }: WorkspaceValues): Promise<void> {
    await createWorkspace(apiClient, { id, name, isEngineer: engineerAnswer === "yes" });
    await refreshWorkspace();
    openWorkspace(id);
  }

  if (!isOpen) {
    return (
      <Button
        label={t("workspaces.new")}
        icon="Add"
        variant="primary"
        size="large"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card title={t("workspaces.new")} subtitle={t("workspaces.newHint")} gap={16}>
      <Form
        draftKey="workspace.create"
        initialValues={INITIAL_VALUES}
        validationSchema={object({
          name: createTextSchema(TEXT_LIMITS.workspaceName, t("workspaces.nameRequired")),
          engineerAnswer: string().required(t("workspaces.engineerRequired")),
        })}
        onSubmit={submitWorkspace}
      >
        <FormTextField
          name="name"
          label={t("workspaces.name")}
          placeholder={t("workspaces.namePlaceholder")}
          icon="Buildings"
          autoCapitalize="words"
        />
        <FormRadioGroup
          name="engineerAnswer"
          label={t("workspaces.engineerQuestion")}
          options={[
            {
              value: "yes",
              icon: "UserTick",
              label: t("workspaces.engineerYes"),
              description: t("workspaces.engineerYesHint"),
            },
            {
              value: "no",
              icon: "User",
              label: t("workspaces.engineerNo"),
              description: t("workspaces.engineerNoHint"),
            },
          ]}
        />
        <FormErrorNotice />
        <FormSubmitButton
          label={t("workspaces.create")}
          icon="Add"
          variant="primary"
          size="large"
        />
      </Form>
    </Card>
  );
}
