import { getGroupRights, listMembers, restrictGroupMembers } from '../../../src/entities/groups/members';
import type { Person } from '../../../src/entities/people';
import { buildGroup } from '../../support/factories/groups';
import { buildPerson } from '../../support/factories/people';

const owner = buildPerson({ displayName: 'Tobias Brandt' });
const colleague = buildPerson({ displayName: 'Sara Lindqvist' });
const participant = buildPerson({ displayName: 'Amira Yilmaz', role: 'participant' });
const group = buildGroup({ ownerId: owner.id });

function indexPeople(...people: Person[]) {
  return new Map(people.map((person) => [person.id, person]));
}

test.each([
  ['the owner', owner, { canManage: true, canActAsOwner: true, canLeave: false }],
  ['another employee', colleague, { canManage: true, canActAsOwner: false, canLeave: true }],
  ['a participant', participant, { canManage: false, canActAsOwner: false, canLeave: false }],
])('the rights of %s', (_, member, expectedRights) => {
  expect(getGroupRights(group, member, indexPeople(owner))).toEqual(expectedRights);
});

test.each([{ active: false }, { role: 'participant' }] as const)('an employee acts for an owner with %j', (changes) => {
  expect(getGroupRights(group, colleague, indexPeople({ ...owner, ...changes })).canActAsOwner).toBe(true);
});

test('members are listed as owner, employees, participants by name, deactivated people', () => {
  const emre = buildPerson({ displayName: 'Émre Çelik', role: 'participant' });
  const zoe = buildPerson({ displayName: 'Zoë Müller', role: 'participant' });
  const deactivated = buildPerson({ displayName: 'Aaron Weiss', active: false });
  const people = indexPeople(deactivated, zoe, emre, participant, colleague, owner);

  const members = listMembers({ ...group, memberIds: [...people.keys()] }, people);

  expect(members).toEqual([owner, colleague, participant, emre, zoe, deactivated]);
});

test('a picker offers only the groups and members that can still be added', () => {
  const mixedGroup = buildGroup({ memberIds: [owner.id, participant.id] });

  expect(restrictGroupMembers([group, mixedGroup], [participant])).toEqual([
    { ...mixedGroup, memberIds: [participant.id] },
  ]);
});
