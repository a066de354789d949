export const profile = {
  role: "Role",
  zones: "Zones",
  county: "County",
  account: "Account",
  signOut: {
    title: "Sign out with unsynced work?",
    confirm: "Sign out anyway",
    message_one: "{{count}} item has not synced. It stays on this phone and syncs when you sign in again.",
    message_other:
      "{{count}} items have not synced. They stay on this phone and sync when you sign in again.",
  },
} as const;
