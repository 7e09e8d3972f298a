import { expect } from 'vitest';
import type { NewPerson, Person, TestForum } from './forum';
import { SECRET, SecretScene } from './leaks';
import { addLiveSession } from './live';

/** A scene in which all that holds the secret is for the owner's group: announcements, pages and speakers too. */
export class GroupScene extends SecretScene {
  private groupId?: string;
  private otherUrl = '';

  static async open(forum: TestForum) {
    const scene = (await GroupScene.create(forum)) as GroupScene;
    scene.otherUrl = await forum.otherNode();
    scene.owner = scene.onOtherNode(scene.owner);
    await scene.setMember(true);
    for (const key of ['POST /announcements', 'POST /essentials']) await scene.add(key, {});
    return scene;
  }

  override async add(key: any, body?: any) {
    if (['POST /announcements', 'POST /essentials'].includes(key))
      return super.add(key, { ...body, title: SECRET, body: SECRET, groupIds: await this.audience() });
    const made = await super.add(key, body);
    // A speaker is hidden by their sessions, so one who is added alone gets one.
    if (key === 'POST /speakers' && body?.name) {
      const details = { speakerIds: [made.id], groupIds: await this.audience() };
      await addLiveSession(this.forum, details, this.host);
    }
    return made;
  }

  /** Everyone whom a call needs is a member. */
  override async person(details?: NewPerson) {
    const person = await super.person(details);
    const params = { id: (await this.audience())[0]!, email: person.email };
    await this.forum.organiser.call('PUT /groups/:id/members/:email', { params });
    return person;
  }

  override async session(details?: object) {
    return super.session({ ...details, groupIds: await this.audience() });
  }

  async setMember(isMember: boolean) {
    const params = { id: (await this.audience())[0]!, email: this.owner.email };
    await this.host.call(`${isMember ? 'PUT' : 'DELETE'} /groups/:id/members/:email`, { params });
    await this.ownerGets(isMember ? 200 : 404);
  }

  async memberOfAnotherGroup() {
    const [person, { id }] = [
      await this.forum.addPerson(),
      await this.add('POST /groups', { name: 'Press' }),
    ];
    await this.host.call('PUT /groups/:id/members/:email', { params: { id, email: person.email } });
    return this.onOtherNode(person);
  }

  async giveSessionsToAnotherGroup() {
    this.groupId = (await this.add('POST /groups', { name: 'Ministers' })).id;
    const body = { groupIds: await this.audience() };
    for (const { id } of await this.host.call('GET /sessions'))
      await this.host.call('PATCH /sessions/:id', { params: { id }, body });
    await this.ownerGets(404);
    // Events from the other node arrive in order, so those of the sessions' removal are there too.
    const socket = await this.owner.connect();
    await this.host.call('POST /announcements', { body: { title: 'Moved' } });
    await expect.poll(() => socket.events('announcement:new')).not.toEqual([]);
  }

  private async audience() {
    this.groupId ??= (await this.forum.organiser.call('POST /groups', { body: { name: 'Delegation' } })).id;
    return [this.groupId];
  }

  private onOtherNode({ id, email, displayName, token }: Person) {
    return Object.assign(this.forum.client(token, this.otherUrl), { id, email, displayName }) as Person;
  }

  /** The other node hears of a change a moment after its commit. */
  private ownerGets(status: number) {
    const ask = () => this.owner.try('GET /sessions/:id', { params: { id: this.sessionId } });
    return expect.poll(async () => (await ask()).status, { interval: 10 }).toBe(status);
  }
}
