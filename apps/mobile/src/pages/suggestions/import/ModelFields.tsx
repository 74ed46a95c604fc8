import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import { useFormikContext } from "formik";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import { Column } from "../../../components/Column";
import { FormTextField } from "../../../components/form/fields";
import { Row } from "../../../components/Row";
import { formatModel } from "../suggestionText";

const MAX_OFFERED_MODELS = 3;

/** Offers the study's earlier models, since a second spelling would split a track record. */
export function ModelFields({ suggestions }: { suggestions: readonly Suggestion[] }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<SuggestionSource>();
  const models = useMemo(
    () =>
      [...new Map(suggestions.map((suggestion) => [formatModel(suggestion), suggestion]))].slice(
        -MAX_OFFERED_MODELS,
      ),
    [suggestions],
  );

  return (
    <Column gap={8}>
      <Row gap={12} align="flex-start">
        <Column flex={3}>
          <FormTextField
            name="modelName"
            label={t("suggestions.import.modelName")}
            autoCorrect={false}
          />
        </Column>
        <Column flex={2}>
          <FormTextField
            name="modelVersion"
            label={t("suggestions.import.modelVersion")}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Column>
      </Row>
      {models.length > 0 && (
        <Row isWrapping>
          {models.map(([label, { modelName, modelVersion }]) => (
            <Chip
              key={label}
              label={label}
              isSelected={values.modelName === modelName && values.modelVersion === modelVersion}
              onPress={() => void setValues({ modelName, modelVersion })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
