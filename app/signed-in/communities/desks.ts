/** An admin's screens. Each takes the community's id. */
export const DESKS = [
  {
    screen: "CommunityPasses",
    label: "Current passes",
    hint: "Every home's active and upcoming passes",
    icon: "ticket-confirmation-outline",
  },
  {
    screen: "Inside",
    label: "Roll call",
    hint: "Who is inside now",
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
    label: "Post an update",
    hint: "Tell every member",
    icon: "bullhorn-outline",
  },
] as const;
