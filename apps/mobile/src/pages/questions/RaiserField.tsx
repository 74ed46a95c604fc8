import { useFormikContext } from "formik";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip";
import { Field } from "../../components/Field";
import { FormTextField } from "../../components/form/fields";
import type { Option } from "../../components/Option";
import { OptionPicker } from "../../components/OptionPicker";
import { Row } from "../../components/Row";
import { OTHER_RAISER_KEY, type RaiserOption } from "./raisers";

export type RaiserValues = { raiserKey: string | null; raiserName: string };

/** Everyone in the open session is one tap away; others fill the chips up to this count. */
const MIN_CHIP_COUNT = 7;

export function RaiserField({ raisers }: { raisers: readonly RaiserOption[] }): ReactNode {
  const { t } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = useFormikContext<RaiserValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { raiserKey } = values;
  const error = submitCount > 0 ? errors.raiserKey : undefined;
  const selectRaiser = (key: string | null): void => void setFieldValue("raiserKey", key);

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

  const renderChip = ({ value, label, icon }: Option<string>): ReactNode => (
    <Chip
      key={value}
      role="radio"
      label={label}
      icon={icon}
      isSelected={value === raiserKey}
      onPress={() => selectRaiser(value)}
    />
  );
  const chipRaisers = raisers.filter(
    ({ key, group }, index) => group === "session" || index < MIN_CHIP_COUNT || key === raiserKey,
  );

  return (
    <>
      <Field label={t("questions.raiser.label")} error={error}>
        <Row role="radiogroup" aria-label={t("questions.raiser.label")} isWrapping>
          {chipRaisers.map(createOption).map(renderChip)}
          {chipRaisers.length < raisers.length && (
            <Chip
              label={t("questions.raiser.morePeople")}
              trailingIcon="ArrowDown2"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {renderChip({
            value: OTHER_RAISER_KEY,
            label: t("questions.raiser.someoneElse"),
            icon: "UserEdit",
          })}
        </Row>
      </Field>
      {raiserKey === OTHER_RAISER_KEY && (
        <FormTextField
          name="raiserName"
          label={t("questions.raiser.name")}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={values.raiserName === ""}
          submitsOnEnter
        />
      )}
      {isPickerOpen && (
        <OptionPicker
          title={t("questions.raiser.label")}
          options={raisers.map(createOption)}
          value={raiserKey}
          onChange={selectRaiser}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
