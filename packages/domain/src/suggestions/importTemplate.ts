/** The header of the import template, which the prompt for a model repeats. */
export const IMPORT_TEMPLATE_HEADER = "kind,text,node,deviation,drawingRef,basis,confidence,region";

export const IMPORT_TEMPLATE_PATH = "/suggestion-template.csv";
