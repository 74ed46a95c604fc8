import { normalizeName } from "@hazroom/domain/register";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/SelectField";
import { useMembers } from "../../hooks/useMembers";
import { getOwnerKey, listOwnerOptions, NO_OWNER, type Owner } from "./owners";

type OwnerFieldProps = {
  /** The study's recommendations, whose outside owners are offered again. */
  recommendations: readonly Recommendation[];
  value: Owner;
  onChange: (owner: Owner) => void;
  isOptional?: boolean;
  isDisabled?: boolean;
};

export function OwnerField({
  recommendations,
  value,
  onChange,
  ...fieldProps
}: OwnerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { members, activeMembers } = useMembers();
  const { ownerId, ownerName } = value;
  const options = useMemo(
    () =>
      listOwnerOptions(activeMembers, [
        { ownerId, ownerName },
        ...recommendations.filter(
          (recommendation) => recommendation.ownerId === null && recommendation.ownerName !== null,
        ),
      ]),
    [activeMembers, recommendations, ownerId, ownerName],
  );

  function getHint(): string | undefined {
    if (ownerName === null)
      return fieldProps.isDisabled ? undefined : t("recommendations.owner.hint");
    if (ownerId === null) return t("recommendations.owner.outsideHint");
    const hasLeft = members.some(({ userId, active }) => userId === ownerId && !active);
    return hasLeft ? t("recommendations.owner.formerHint") : undefined;
  }

  /** A member whose name is typed in another case must not become an outside party. */
  function chooseOwnerByName(name: string): void {
    const option = options.find(({ label }) => normalizeName(label) === normalizeName(name));
    onChange(option?.owner ?? { ownerId: null, ownerName: name });
  }

  return (
    <SelectField
      {...fieldProps}
      label={t("recommendations.owner.label")}
      icon={ownerId === null && ownerName !== null ? "Buildings" : "User"}
      hint={getHint()}
      clearLabel={t("recommendations.owner.none")}
      options={options}
      value={ownerName === null ? null : getOwnerKey(value)}
      onChange={(key) =>
        onChange(options.find((option) => option.value === key)?.owner ?? NO_OWNER)
      }
      onCreate={chooseOwnerByName}
    />
  );
}
