import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { filterBySearch } from "@hazroom/domain/search";
import { validateText } from "@hazroom/domain/text";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ChoiceRow } from "./ChoiceRow";
import { Column } from "./Column";
import { Dialog } from "./Dialog";
import { Hint } from "./Hint";
import type { Option } from "./Option";
import { RecordList, type RecordSection } from "./RecordList";
import { SearchField } from "./SearchField";
import { SectionLabel } from "./SectionLabel";

type OptionListDialogProps<Value> = {
  title: string;
  role: "radio" | "checkbox";
  options: readonly Option<Value>[];
  isChecked: (value: Value) => boolean;
  onSelect: (value: Value) => void;
  /** Offers the typed text as a new value. */
  onCreate?: (text: string) => void;
  onClose: () => void;
  actions?: ReactNode;
};

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

/** The dialog behind every picker. A long list is searchable and virtualised. */
export function OptionListDialog<Value extends string | null>({
  title,
  role,
  options,
  isChecked,
  onSelect,
  onCreate,
  onClose,
  actions,
}: OptionListDialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const sections = groupOptions(filterBySearch(options, query, getSearchFields));

  const renderOption = (option: Option<Value>): ReactNode => (
    <ChoiceRow
      role={role}
      option={option}
      isChecked={isChecked(option.value)}
      onPress={() => onSelect(option.value)}
    />
  );

  if (!onCreate && options.length <= MAX_OPTIONS_WITHOUT_SEARCH && query === "") {
    return (
      <Dialog title={title} onClose={onClose} actions={actions}>
        {options.length === 0 && <Hint message={t("forms.noOptions")} />}
        {sections.map((section) => (
          <Column key={section.key} gap={0}>
            {section.title !== undefined && <SectionLabel label={section.title} />}
            {section.items.map((option) => (
              <Fragment key={getOptionKey(option)}>{renderOption(option)}</Fragment>
            ))}
          </Column>
        ))}
      </Dialog>
    );
  }

  const typedText = query.trim();
  const isTypedTextNew =
    validateText(typedText, TEXT_LIMITS.short) === null &&
    !options.some((option) => option.label === typedText);

  return (
    <Dialog title={title} onClose={onClose} actions={actions} isScrollable={false}>
      <RecordList
        label={title}
        sections={sections}
        getKey={getOptionKey}
        renderItem={renderOption}
        gap={0}
        isNested
        empty={query !== "" && <Hint icon="SearchNormal1" message={t("common.noResults")} />}
        toolbar={
          <>
            <SearchField
              label={t(onCreate ? "forms.searchOrType" : "common.search")}
              variant="inset"
              value={query}
              onChangeText={setQuery}
              autoFocus={options.every((option) => option.value === null)}
            />
            {onCreate && isTypedTextNew && (
              <Button
                label={t("forms.useText", { text: typedText })}
                icon="Add"
                variant="outlined"
                onPress={() => onCreate(typedText)}
              />
            )}
          </>
        }
      />
    </Dialog>
  );
}

function getSearchFields(option: Option<unknown>): (string | undefined)[] {
  return [option.label, option.description];
}

function getOptionKey(option: Option<string | null>): string {
  return JSON.stringify(option.value);
}

function groupOptions<Value>(options: Option<Value>[]): RecordSection<Option<Value>>[] {
  const groups = new Set(options.map((option) => option.group));
  return Array.from(groups, (group) => ({
    key: group ?? "",
    title: group,
    items: options.filter((option) => option.group === group),
  }));
}
