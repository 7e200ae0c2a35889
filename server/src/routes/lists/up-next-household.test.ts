import { describe, expect, it } from 'vitest';

import { markEpisodes } from '../../../test/factories.js';
import { getIds, setWatchGroup, startWithFamily } from '../../../test/households.js';
import { getBody, getNames } from '../../../test/social.js';
import {
  createFollowedMovie,
  createFollowedShow,
  getUpNext,
  hideItem,
  listUpNextTitles,
} from '../../../test/up-next.js';

async function startWithGroups() {
  const family = await startWithFamily();
  const { maya, sam, noor, leo, ida } = family;
  const groups = {
    Parents: [maya, sam],
    Adults: [maya, sam, noor],
    Children: [leo, ida],
    Own: [maya],
  };
  const shows = {};
  for (const [title, members] of Object.entries(groups)) {
    shows[title] = await createFollowedShow(maya, title);
    await setWatchGroup(maya, shows[title], members).expect(204);
  }
  await createFollowedShow(sam, 'Undecided');
  return { ...family, shows };
}

async function listPlacements(user, people) {
  const { entries } = await getUpNext(user, { people });
  return entries.map(({ item, section, absentMembers }) => [
    item.title,
    section,
    ...getNames(absentMembers),
  ]);
}

describe('GET /up-next in a household', () => {
  it('lists the exact group, then what is unassigned, then groups with someone absent', async () => {
    const { maya, sam } = await startWithGroups();

    expect(await listPlacements(maya, [maya, sam])).toEqual([
      ['Parents', 'matching'],
      ['Undecided', 'unassigned'],
      ['Adults', 'incomplete', 'Noor'],
    ]);
  });

  it('lists for managed users without the user', async () => {
    const { sam, leo } = await startWithGroups();

    expect(await listPlacements(sam, [leo])).toEqual([
      ['Undecided', 'unassigned'],
      ['Children', 'incomplete', 'Ida'],
    ]);
  });

  it('gives the user alone their shared items last, and not those of managed users', async () => {
    const { maya, shows } = await startWithGroups();
    await markEpisodes(maya, [shows.Parents.episodes[0]]).expect(204);

    expect(await listPlacements(maya, [maya])).toEqual([
      ['Own', 'matching'],
      ['Parents', 'shared'],
      ['Adults', 'shared'],
    ]);
  });

  it('starts at the first episode that any of the people has not seen', async () => {
    const { maya, leo, ida, shows } = await startWithGroups();
    const { episodes } = shows.Children;
    await markEpisodes(maya, episodes, { userIds: [ida.id] }).expect(204);
    await markEpisodes(maya, [episodes[0]], { userIds: [leo.id] }).expect(204);

    const { entries } = await getUpNext(maya, { people: [leo, ida] });

    expect(entries[0]).toMatchObject({
      episodes: [{ number: 2 }, { number: 3 }],
      viewers: [
        { displayName: 'Leo', watchedCount: 1, unwatchedIndexes: [0, 1] },
        { displayName: 'Ida', watchedCount: 3, unwatchedIndexes: [] },
      ],
    });
  });

  it('hides an item only for the member who hid it', async () => {
    const { maya, sam, shows } = await startWithGroups();

    await hideItem(maya, shows.Parents);

    expect(await listUpNextTitles(maya, { people: [maya, sam] })).not.toContain('Parents');
    expect(await listUpNextTitles(sam, { people: [maya, sam] })).toContain('Parents');
  });
});

describe('GET /household/backlogs', () => {
  it('counts what the member who is furthest behind has left in each set', async () => {
    const { maya, sam, leo, show } = await startWithFamily();
    const finishedShow = await createFollowedShow(maya, 'Finished');
    await setWatchGroup(maya, finishedShow, [maya, sam]).expect(204);
    await markEpisodes(maya, finishedShow.episodes).expect(204);
    await setWatchGroup(maya, await createFollowedMovie(maya, 'Movie'), [maya, leo]).expect(204);
    await setWatchGroup(maya, show, [maya, leo]).expect(204);
    await markEpisodes(maya, [show.episodes[0]]).expect(204);
    await markEpisodes(maya, show.episodes, { isPersonal: true }).expect(204);

    expect((await getBody(sam, '/household/backlogs')).backlogs).toEqual([
      { memberSetKey: getIds([maya, leo]).sort().join(), episodeCount: 2, movieCount: 1 },
    ]);
  });
});
