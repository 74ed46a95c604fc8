/** Every signed-in screen of the sample workspace: its link, and text that shows it has loaded. */
export function listScreens(studyId: string): { path: string; text: RegExp }[] {
  const studyPath = `studies/${studyId}`;
  return [
    { path: "studies", text: /Session 6 is open/ },
    { path: "settings", text: /Tomas Lindqvist/ },
    { path: "workspaces", text: /New workspace/ },
    { path: "plan", text: /For a site or a consultancy/ },
    { path: "members", text: /Kenji Arata/ },
    { path: "api-keys", text: /Sample Drawing Reader/ },
    { path: "account", text: /Delete account/ },
    { path: "sync", text: /synced/ },
    { path: "questions", text: /share a tapping/ },
    { path: "recommendations/late", text: /days? late/ },
    { path: "workspace-trail", text: /opened a new study/ },
    { path: "verify", text: /evidence bundle/i },
    { path: `${studyPath}/sessions`, text: /Session 6/ },
    { path: `${studyPath}/parked`, text: /share a tapping/ },
    { path: `${studyPath}/suggestions`, text: /model confidence/ },
    { path: `${studyPath}/recommendations`, text: /days? late/ },
    { path: `${studyPath}/photos`, text: /No check valve/ },
    { path: `${studyPath}/details`, text: /Study chair/ },
    { path: `${studyPath}/audit`, text: /parked a question/ },
    { path: `${studyPath}/readiness`, text: /open question/i },
    { path: `${studyPath}/reports`, text: /PDF/ },
  ];
}
