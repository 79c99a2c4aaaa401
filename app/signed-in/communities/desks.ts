/** An admin's screens. Each takes the community's id. */
export const DESKS = [
  {
    screen: "CommunityPasses",
    label: "Current passes",
    hint: "Every home's, active and upcoming",
    icon: "ticket-confirmation-outline",
  },
  {
    screen: "CommunityRegulars",
    label: "Current regulars",
    hint: "Everyone with standing access",
    icon: "calendar-sync-outline",
  },
  {
    screen: "Inside",
    label: "Inside now",
    hint: "Who is in, and the roll call",
    icon: "account-multiple-outline",
  },
  {
    screen: "Members",
    label: "Members",
    hint: "Contacts, roles and units",
    icon: "account-group-outline",
  },
  {
    screen: "Roster",
    label: "Roster",
    hint: "Invite homes from a spreadsheet",
    icon: "file-table-outline",
  },
  {
    screen: "SecurityRecord",
    label: "Security record",
    hint: "Entries, exits and decisions",
    icon: "clipboard-text-clock-outline",
  },
  {
    screen: "Bans",
    label: "Ban list",
    hint: "Names and plates to refuse",
    icon: "account-cancel-outline",
  },
  {
    screen: "PostUpdate",
    label: "Post update",
    hint: "Tell every member",
    icon: "bullhorn-outline",
  },
] as const;
