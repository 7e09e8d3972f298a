import { expect, it } from 'vitest';
import { addLiveSession, addOpenPoll, ask, joined, review } from '../../../../test/support/live';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

it("tells a person's other devices of their vote and upvote, and nobody else", async () => {
  const [laptop, other] = [await forum.addPerson(), await forum.addPerson()];
  const { id: sessionId } = await addLiveSession(forum);
  const poll = await addOpenPoll(forum.organiser, sessionId);
  const question = await ask(other, sessionId, 'Why?');
  await review(forum.organiser, question, 'approved');
  const phone = await (await forum.signIn(laptop.email)).connect();
  const onlooker = await joined(other, sessionId);

  const [first, second] = poll.options.map(({ id }: { id: string }) => id);
  for (const optionId of [first, second])
    await laptop.call('PUT /polls/:id/vote', { params: { id: poll.id }, body: { optionId } });
  await laptop.call('PUT /questions/:id/upvote', { params: { id: question.id } });
  await laptop.call('DELETE /questions/:id/upvote', { params: { id: question.id } });
  await other.call('PUT /polls/:id/vote', { params: { id: poll.id }, body: { optionId: first } });

  const vote = (optionId: string) => ({ sessionId, pollId: poll.id, optionId });
  await expect
    .poll(() => phone.events('question:upvoted'))
    .toEqual([true, false].map((upvoted) => ({ sessionId, questionId: question.id, upvoted })));
  await expect.poll(() => onlooker.events('poll:voted')).toEqual([vote(first)]);
  expect(phone.events('poll:voted')).toEqual([vote(first), vote(second)]);
  expect(onlooker.events('question:upvoted')).toEqual([]);
});

it('counts the vote that was chosen last, in whichever order they arrive', async () => {
  const person = await forum.addPerson();
  const { id: sessionId } = await addLiveSession(forum);
  const { id, options } = await addOpenPoll(forum.organiser, sessionId);
  const vote = async (option: number, secondsAgo: number) => {
    const madeAt = new Date(forum.clock.now() - secondsAgo * 1000).toISOString();
    const body = { optionId: options[option].id, madeAt };
    const { myOptionId, counts } = await person.call('PUT /polls/:id/vote', { params: { id }, body });
    expect(counts[myOptionId]).toBe(1);
    return options.findIndex((each: { id: string }) => each.id === myOptionId);
  };
  expect(await vote(0, 60)).toBe(0);
  expect(await vote(1, 120), 'it waited on an offline phone').toBe(0);
  expect(await vote(1, 30)).toBe(1);
  expect(await vote(2, -3600), 'a fast clock').toBe(2);
  expect(await vote(0, 1), 'a slightly slow clock').toBe(0);
});
