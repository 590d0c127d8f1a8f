import {
  evaluateCandidate,
  hasTravelTime,
  isAvailable,
  isCandidate,
  rankCandidates,
  type Candidate,
  type StaffMember,
  type Vacancy,
} from "./substitute-candidates";

const MAX_ALTERNATIVES = 9;

interface Choice {
  shiftId: string;
  substituteId: string | null;
}

export interface Substitution<Member = StaffMember, Work = Vacancy> {
  vacancy: Work;
  substitute: Candidate<Member> | null;
  /** Possible only for a substitute from `choices`. */
  lacksTravelTime: boolean;
  /** Best first. Each can take the vacancy while the rest of the proposal stays as it is. */
  alternatives: Candidate<Member>[];
}

interface OpenVacancy<Member> {
  vacancy: Vacancy;
  candidates: Member[];
}

function addVacancyShifts(member: StaffMember, vacancy: Vacancy): void {
  member.shifts = [...member.shifts, ...vacancy.shifts].sort(
    (first, second) => first.start - second.start,
  );
}

/** Of two equally scarce vacancies, the one that ends first leaves its substitute the most time for others. */
function compareByScarcity(
  first: OpenVacancy<unknown>,
  second: OpenVacancy<unknown>,
): number {
  return (
    first.candidates.length - second.candidates.length ||
    first.vacancy.shifts[0].end - second.vacancy.shifts[0].end
  );
}

function assignChoices<Member extends StaffMember>(
  vacancies: Vacancy[],
  members: Member[],
  choices: Choice[],
): Map<Vacancy, Member | null> {
  const substitutes = new Map<Vacancy, Member | null>();
  for (const { shiftId, substituteId } of choices) {
    const vacancy = vacancies.find((item) => item.shiftId === shiftId);
    const member = members.find(({ id }) => id === substituteId);
    if (vacancy && substituteId === null) {
      substitutes.set(vacancy, null);
    } else if (vacancy && member && isAvailable(member, vacancy)) {
      substitutes.set(vacancy, member);
      addVacancyShifts(member, vacancy);
    }
  }
  return substitutes;
}

/** The vacancy with the fewest remaining candidates chooses next, so that an early choice leaves no other without one. */
function assignBestCandidates<Member extends StaffMember>(
  vacancies: Vacancy[],
  members: Member[],
): Map<Vacancy, Member> {
  const substitutes = new Map<Vacancy, Member>();
  const queue: OpenVacancy<Member>[] = vacancies.map((vacancy) => ({
    vacancy,
    candidates: members.filter((member) => isCandidate(member, vacancy)),
  }));

  let next: OpenVacancy<Member> | undefined;
  while ((next = queue.sort(compareByScarcity).shift())) {
    const substitute = rankCandidates(next.candidates, next.vacancy)[0]?.member;
    if (substitute === undefined) {
      continue;
    }
    substitutes.set(next.vacancy, substitute);
    addVacancyShifts(substitute, next.vacancy);
    for (const other of queue) {
      if (!isCandidate(substitute, other.vacancy)) {
        other.candidates = other.candidates.filter(
          (member) => member !== substitute,
        );
      }
    }
  }
  return substitutes;
}

function omitVacancyShifts<Member extends StaffMember>(
  member: Member,
  vacancy: Vacancy,
): Member {
  const vacancyShifts = new Set(vacancy.shifts);
  return {
    ...member,
    shifts: member.shifts.filter((shift) => !vacancyShifts.has(shift)),
  };
}

/**
 * Proposes a substitute for each vacancy, consistently as a whole. `choices` names each shift at most once. They are
 * kept, earlier ones first, wherever that member is available; one with a null `substituteId` leaves its vacancy open.
 */
export function proposeSubstitutions<
  Member extends StaffMember,
  Work extends Vacancy,
>(
  vacancies: Work[],
  staff: Member[],
  choices: Choice[] = [],
): Substitution<Member, Work>[] {
  // Assigning adds shifts to these copies, so later decisions see the earlier ones.
  const members = staff.map((member) => ({ ...member }));
  const chosen = assignChoices(vacancies, members, choices);
  const proposed = assignBestCandidates(
    vacancies.filter((vacancy) => !chosen.has(vacancy)),
    members,
  );

  return vacancies.map((vacancy) => {
    const assignee = chosen.get(vacancy) ?? proposed.get(vacancy);
    const substitute = assignee && omitVacancyShifts(assignee, vacancy);
    const others = members.filter((member) => isCandidate(member, vacancy));
    return {
      vacancy,
      substitute: substitute ? evaluateCandidate(substitute, vacancy) : null,
      lacksTravelTime:
        substitute !== undefined && !hasTravelTime(substitute, vacancy),
      alternatives: rankCandidates(others, vacancy).slice(0, MAX_ALTERNATIVES),
    };
  });
}
