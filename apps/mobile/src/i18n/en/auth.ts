export const auth = {
  brand: {
    name: "Hazroom",
    headline: "Every workshop decision,\non the record.",
    summary:
      "Attendance, questions, walkdown photos and AI reviews for your HAZOP study, kept with a name and a time.",
    methodology: "Records follow IEC 61882 and IEC 61511 methodology.",
  },
  guideWords: {
    no: "No",
    more: "More",
    less: "Less",
    asWellAs: "As well as",
    partOf: "Part of",
    reverse: "Reverse",
    otherThan: "Other than",
  },
  email: "Email",
  emailPlaceholder: "name@company.com",
  emailRequired: "Enter your email address.",
  emailInvalid: "Enter an address like name@company.com.",
  password: "Password",
  passwordRequired: "Enter your password.",
  newPassword: "New password",
  newPasswordRequired: "Choose a password.",
  passwordHint: "At least {{count}} characters. A few unrelated words work well.",
  signIn: "Sign in",
  signInPrompt: "Sign in to join your workshop.",
  signInFailed: "Couldn’t sign in",
  continue: "Continue",
  or: "or",
  sendMagicLink: "Email me a magic link",
  backToSignIn: "Back to sign in",
  verifyBundle: "Verify an evidence bundle",
  expired: {
    title: "You were signed out",
    message_zero: "Sign in again to carry on.",
    message_one: "Sign in again to sync {{count}} item saved on this device.",
    message_other: "Sign in again to sync {{count}} items saved on this device.",
  },
  tooManyPasswords_one:
    "Too many wrong passwords. Try again in {{count}} minute, or use a magic link now.",
  tooManyPasswords_other:
    "Too many wrong passwords. Try again in {{count}} minutes, or use a magic link now.",
  signUp: {
    action: "Create account",
    title: "Create your account",
    subtitle: "We’ll email you a code to confirm your address. Your first study is free.",
  },
  reset: {
    action: "Forgot password",
    title: "Reset your password",
    subtitle: "We’ll email you a code, then you can choose a new password.",
    chooseTitle: "Choose a password",
    chooseSubtitle: "Saving it signs you out on your other devices.",
    save: "Save and sign in",
    skip: "Sign in without changing it",
  },
  code: {
    send: "Email me a code",
    title: "Check your email",
    subtitle: "Type the code here, or open the link on this device.",
    sent: "We sent a code to {{email}}. It works once, for {{count}} minutes.",
    label: "Code",
    placeholder: "XXXX-XXXX",
    required: "Enter the {{count}} characters from the email.",
    resend: "Send a new code",
    resent: "New code sent",
    limitReached_one:
      "We’ve already sent several codes to {{email}}. Use one of those, or ask again in {{count}} minute.",
    limitReached_other:
      "We’ve already sent several codes to {{email}}. Use one of those, or ask again in {{count}} minutes.",
  },
  link: {
    title: "Finish signing in",
    subtitle: "One tap, and you’re in.",
    signInAs: "Signing in as",
    resetPassword: "Choose a new password",
    openApp: "Open in the app",
    otherUser:
      "{{name}} is signed in on this device and will be signed out. Their unsynced work is kept for them.",
  },
  invalidLink: {
    title: "This link no longer works",
    subtitle: "It has been used or has expired. We can email you a new one.",
  },
  profile: {
    title: "What’s your name?",
    subtitle:
      "It goes on registers, decisions and reports, so use the name an auditor would know you by.",
    name: "Full name",
    nameRequired: "Enter your name.",
    passwordHint: "At least {{count}} characters. Without one, you sign in with an emailed code.",
    codeTooOld:
      "Your code is now too old to set a password. Leave this empty, and set one in Settings.",
    otherAccount: "Use another account",
  },
  loading: "Opening your workspaces",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Studies are removed from this device until you sign in again, which needs a connection.",
    unsyncedTitle_one: "{{count}} item hasn’t synced",
    unsyncedTitle_other: "{{count}} items haven’t synced",
    unsyncedMessage:
      "Unsynced work stays on this device and is sent the next time you sign in here. Until then, nobody else can see it.",
    review: "Review",
  },
} as const;
