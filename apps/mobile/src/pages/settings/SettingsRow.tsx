import type { ReactElement } from "react";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import { ListItem } from "../../components/ListItem";
import type { Tone } from "../../components/tones";

type SettingsRowProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
};

export function SettingsRow({ icon, tone, ...itemProps }: SettingsRowProps): ReactElement {
  return (
    <ListItem
      {...itemProps}
      variant="plain"
      leading={<IconContainer icon={icon} tone={tone} />}
      hasChevron
    />
  );
}
