import { useFormikContext } from "formik";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { FormChipGroup, FormTextField } from "../../components/form/fields";
import type { Option } from "../../components/Option";
import { OptionPicker } from "../../components/OptionPicker";
import { Row } from "../../components/Row";
import { OTHER_RAISER_KEY, type RaiserOption } from "./raisers";

export type RaiserValues = { raiserKey: string | null; raiserName: string };

/** Everyone in the open session is one tap away; others fill the chips up to this count. */
const MIN_CHIP_COUNT = 6;

export function RaiserField({ raisers }: { raisers: readonly RaiserOption[] }): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<RaiserValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function createOption({ key, raisedByName, company, group }: RaiserOption): Option<string> {
    const hasNamesake = raisers.some(
      (other) => other.key !== key && other.raisedByName === raisedByName,
    );
    return {
      value: key,
      label: hasNamesake && company !== null ? `${raisedByName} (${company})` : raisedByName,
      group: t(`questions.raiser.groups.${group}`),
    };
  }

  const chipRaisers = raisers.filter(
    ({ key, group }, index) =>
      group === "session" || index < MIN_CHIP_COUNT || key === values.raiserKey,
  );

  return (
    <Column gap={8}>
      <FormChipGroup
        name="raiserKey"
        label={t("questions.raiser.label")}
        options={[
          ...chipRaisers.map(createOption),
          { value: OTHER_RAISER_KEY, label: t("questions.raiser.someoneElse"), icon: "UserEdit" },
        ]}
      />
      {values.raiserKey === OTHER_RAISER_KEY && (
        <FormTextField
          name="raiserName"
          label={t("questions.raiser.name")}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={values.raiserName === ""}
          submitsOnEnter
        />
      )}
      {chipRaisers.length < raisers.length && (
        <Row>
          <Button
            label={t("questions.raiser.morePeople")}
            variant="text"
            trailingIcon="ArrowDown2"
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <OptionPicker
          title={t("questions.raiser.label")}
          options={raisers.map(createOption)}
          value={values.raiserKey}
          onChange={(key) => void setFieldValue("raiserKey", key)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
