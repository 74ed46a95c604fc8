import type { IconName } from "./icons";

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The heading under which a picker lists the option. */
  group?: string;
};
