export const LOGINS = [
  { email: "rosa@example.com", about: "resident of both communities" },
  { email: "gideon@example.com", about: "guard at Jacaranda Court" },
  { email: "amara@example.com", about: "admin of Jacaranda Court, which approves each pass" },
  { email: "henrik@example.com", about: "admin of Harbour View" },
];

/** Name and unit. */
export const NEIGHBOURS = [
  ["Tunde Adeyemi", "A-03"],
  ["Priya Raman", "A-07"],
  ["Mateo Mendes", "B-12"],
  ["Leila Haddad", "B-15"],
  ["Kenji Watanabe", "C-02"],
  ["Chioma Eze", "C-09"],
  ["Oliver Grant", "D-04"],
  ["Zanele Dlamini", "D-11"],
] as const;

export const APPLICANTS = [
  ["Farida Karimi", "C-14"],
  ["Samuel Boateng", "A-10"],
] as const;

export const ROSTER = `Unit,Name,E-mail,Role
E-01,Beatriz Almeida,beatriz@example.com,resident
E-02,Yusuf Demir,yusuf@example.com,resident
E-03,Hannah Weiss,hannah@example.com,resident
E-04,Wei Zhang,wei@example.com,resident
E-05,Ngozi Umeh,ngozi@example.com,resident`;

export const FIRST_NAMES =
  "Adaeze Bruno Carmen Dayo Elena Femi Grace Hassan Inês Jonas Kemi Luca Maya Nnamdi Omar Paula Ravi Sofia Tomás Yara".split(
    " ",
  );
export const LAST_NAMES =
  "Abara Becker Costa Díaz Ekwueme Fischer Gomez Hughes Ibrahim Jensen Khan Lawal Moreau Novak Obi Patel Rossi Silva".split(
    " ",
  );

export const ERRANDS = [
  ["guest", "Family visit"],
  ["guest", "Dinner with friends"],
  ["guest", "Play date"],
  ["guest", "Book club"],
  ["service", "Grocery delivery"],
  ["service", "Parcel delivery"],
  ["service", "Air conditioner service"],
  ["employee", "Maths tutor"],
  ["employee", "Gardening"],
  ["other", "Flat viewing"],
] as const;
