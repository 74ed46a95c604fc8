import { createInstance } from "i18next";
import { audit } from "./en/audit";
import { auth } from "./en/auth";
import { comments } from "./en/comments";
import { common } from "./en/common";
import { errors } from "./en/errors";
import { forms } from "./en/forms";
import { members } from "./en/members";
import { photos } from "./en/photos";
import { plan } from "./en/plan";
import { questions } from "./en/questions";
import { recommendations } from "./en/recommendations";
import { records } from "./en/records";
import { reports } from "./en/reports";
import { sessions } from "./en/sessions";
import { settings } from "./en/settings";
import { studies } from "./en/studies";
import { study } from "./en/study";
import { suggestions } from "./en/suggestions";
import { sync } from "./en/sync";
import { workspaces } from "./en/workspaces";

const translation = {
  audit,
  auth,
  comments,
  common,
  errors,
  forms,
  members,
  photos,
  plan,
  questions,
  recommendations,
  records,
  reports,
  sessions,
  settings,
  studies,
  study,
  suggestions,
  sync,
  workspaces,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
