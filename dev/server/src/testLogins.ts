export const TEST_PASSWORD = "hazroom-sample";

export const SAMPLE_ACCOUNTS = {
  amara: { displayName: "Amara Okonkwo", email: "amara.okonkwo@northmere.example" },
  tomas: { displayName: "Tomas Lindqvist", email: "tomas.lindqvist@northmere.example" },
  priya: { displayName: "Priya Raman", email: "priya.raman@northmere.example" },
  diego: { displayName: "Diego Ferraz", email: "diego.ferraz@northmere.example" },
  hannah: { displayName: "Hannah Weiss", email: "hannah.weiss@northmere.example" },
  kenji: { displayName: "Kenji Arata", email: "kenji.arata@northmere.example" },
  noor: { displayName: "Noor Haddad", email: "noor.haddad@haddad-safety.example" },
};

export type SampleAccountKey = keyof typeof SAMPLE_ACCOUNTS;

export const TEST_LOGINS = [
  { ...SAMPLE_ACCOUNTS.amara, description: "Admin, chair, engineer" },
  { ...SAMPLE_ACCOUNTS.priya, description: "Second engineer" },
  { ...SAMPLE_ACCOUNTS.hannah, description: "Not an engineer" },
  { ...SAMPLE_ACCOUNTS.noor, description: "Empty Basic workspace" },
];
