import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { object } from "yup";
import { createOptionalTextSchema, toNullableText } from "../../components/form/validation";
import type { PhotoDetails } from "./capture/photoDrafts";

export type PhotoFormValues = { caption: string; node: string | null; equipmentTag: string };

export const PHOTO_FORM_SCHEMA = object({
  caption: createOptionalTextSchema(TEXT_LIMITS.medium),
  equipmentTag: createOptionalTextSchema(TEXT_LIMITS.short),
});

export function toPhotoDetails({ caption, node, equipmentTag }: PhotoFormValues): PhotoDetails {
  return { caption: toNullableText(caption), node, equipmentTag: toNullableText(equipmentTag) };
}
