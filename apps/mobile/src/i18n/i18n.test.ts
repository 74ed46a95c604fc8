import { expect, it } from "vitest";
import { i18n } from "./i18n";

it.each(["<b>O’Neil & Sons</b>", "$t(common.back)", "{{count}}", "$& $1"])(
  "interpolates the user's text %j unchanged",
  (name) => {
    expect(i18n.t("studies.switchWorkspace", { name })).toBe(`Switch workspace: ${name}`);
  },
);
