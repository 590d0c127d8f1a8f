export const SITE_HEADER = "Client,Contact email,Site,Address";
export const FULL_SITE_HEADER = `${SITE_HEADER},Latitude,Longitude,Price per visit,Instructions,Access notes`;
export const MEMBER_HEADER = "Name,Email,Phone,Role,Hourly cost";
export const SHIFT_HEADER = "Site,Cleaners,Weekdays,Start,End,From,Until";

/** `file` is a list of CSV lines, or a file's text or bytes. */
export function importFile(user, kind, file, query = {}) {
  return user.post(
    `/imports/${kind}?${new URLSearchParams(query)}`,
    Array.isArray(file) ? file.join("\n") : file,
    { contentType: "text/csv" },
  );
}

/** Returns `[row, column, code]` for each error of a dry run. */
export async function listImportErrors(user, kind, file) {
  const { errors } = await importFile(user, kind, file, { dryRun: true });
  return errors.map(({ row, column, code }) => [row, column, code]);
}

function buildLines(header, rowCount, buildLine) {
  return [
    header,
    ...Array.from({ length: rowCount }, (_, index) => buildLine(index)),
  ];
}

/** The CSV lines of 120 sites of 40 clients, 45 cleaners, and 150 series with 3 shifts a week from 18 January. */
export function buildCompanyFiles({ untilDate = "2027-01-31" } = {}) {
  return {
    sites: buildLines(
      `${SITE_HEADER},Price per visit`,
      120,
      (index) =>
        `Client ${index % 40},client${index % 40}@example.com,Site ${index},"Ilica ${index + 100}, Zagreb",80`,
    ),
    members: buildLines(
      MEMBER_HEADER,
      45,
      (index) => `Cleaner ${index},cleaner${index}@example.com,,Cleaner,15`,
    ),
    shifts: buildLines(SHIFT_HEADER, 150, (index) => {
      const startHour = 6 + 2 * Math.floor(index / 45);
      return `Site ${index % 120},Cleaner ${index % 45},"Mon, Wed, Fri",${startHour}:00,${startHour + 2}:00,2027-01-18,${untilDate}`;
    }),
  };
}
