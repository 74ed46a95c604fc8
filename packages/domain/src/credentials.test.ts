import { describe, expect, it } from "vitest";
import { formatSignInCode, isEmailValid } from "./credentials";

describe("isEmailValid", () => {
  it.each([
    " Amara.Okonkwo@Northmere.example ",
    "o'neill+hazop@plant.co.uk",
    "info@müller.example",
  ])("accepts %j", (email) => expect(isEmailValid(email)).toBe(true));

  it.each([
    "",
    "amara",
    "amara@northmere",
    "amara..okonkwo@northmere.example",
    "a@one.example,b@two.example",
    "a@one.example@two.example",
    "Amara <a@one.example>",
    "a@one.example\r\nBcc: b@two.example",
    `${"a".repeat(250)}@one.example`,
  ])("refuses %j", (email) => expect(isEmailValid(email)).toBe(false));
});

describe("formatSignInCode", () => {
  it.each([
    ["abcd", "ABCD"],
    ["ABCD-", "ABCD"],
    ["abcd2", "ABCD-2"],
    [" abcd – 2345\n", "ABCD-2345"],
  ])("formats %j as %j", (input, expected) => expect(formatSignInCode(input)).toBe(expected));
});
