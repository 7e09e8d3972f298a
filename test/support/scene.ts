import sharp from 'sharp';
import type { NewPerson, Person, TestForum } from './forum';
import { addLiveSession, addOpenPoll, ask, draftPoll, review, say } from './live';

/** 10:00 on the middle day of the test forum. */
export const SCENE_TIME = '2027-05-04T08:00:00Z';
export const SCENE_FORUM = {
  name: 'Test Forum',
  timezone: 'Europe/Brussels',
  startDate: '2027-05-03',
  endDate: '2027-05-05',
  meetingPoints: ['Registration desk'],
  agendaPublished: true,
};

const blank = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
export const PICTURE = { name: 'picture.png', content: await sharp({ create: blank }).png().toBuffer() };

let serial = 0;
export const newAddress = () => `guest${++serial}@example.org`;

/** A live session with its people, and a new real object of any kind on demand. */
export class Scene {
  /** The organiser who makes the objects. */
  host!: Person;
  /** The participant whose own objects they are. */
  owner!: Person;
  moderator!: Person;
  sessionId!: string;
  private slots = 0;

  constructor(readonly forum: TestForum) {}

  static async create(forum: TestForum) {
    const scene = new this(forum);
    scene.host = await scene.person({ role: 'organiser' });
    scene.owner = await scene.person();
    await scene.host.call('PATCH /forum', { body: SCENE_FORUM });
    scene.sessionId = (await scene.session()).id;
    scene.moderator = await scene.moderatorOf(scene.sessionId);
    return scene;
  }

  /** Makes an object as the host. */
  add(key: Parameters<Person['call']>[0], body?: object) {
    return this.host.call(key, { body });
  }

  person(details?: NewPerson) {
    return this.forum.addPerson(details);
  }

  session(details?: object) {
    return addLiveSession(this.forum, details, this.host);
  }

  async moderatorOf(sessionId: string) {
    const person = await this.person();
    await this.add('POST /moderators', { email: person.email, sessionId });
    return person;
  }

  draftPoll() {
    return draftPoll(this.host, this.sessionId);
  }

  async closeAllPolls() {
    for (const { id, state } of await this.host.call('GET /polls', {
      query: { sessionId: this.sessionId },
    })) {
      if (state === 'open') await this.host.call('POST /polls/:id/close', { params: { id } });
    }
  }

  async openPoll() {
    await this.closeAllPolls();
    return addOpenPoll(this.host, this.sessionId);
  }

  async question(author?: Person) {
    return ask(author ?? (await this.person()), this.sessionId, 'Why?');
  }

  async approvedQuestion() {
    return review(this.host, await this.question(), 'approved');
  }

  async message(author?: Person) {
    const socket = await (author ?? (await this.person())).connect();
    if (author) this.forum.clock.advance(5000);
    const clientId = `message${++serial}`;
    await say(socket, this.sessionId, 'Hello', clientId);
    socket.disconnect();
    const messages = await this.host.call('GET /messages', { query: { sessionId: this.sessionId } });
    return messages.find((message: any) => message.clientId === clientId);
  }

  async connectionRequestTo(person: Person, from?: Person) {
    return (from ?? (await this.person())).call('POST /connections', { body: { toUserId: person.id } });
  }

  /** Someone who shares their contact details with this person. */
  async contactOf(person: Person) {
    const contact = await this.person();
    await contact.call('PATCH /me', { body: { shareContact: true } });
    const { id } = await this.connectionRequestTo(person, contact);
    await person.call('POST /connections/:id/accept', { params: { id } });
    return contact;
  }

  /** The terms of a meeting on the last day, later each time. */
  freeSlot() {
    const start = Date.parse('2027-05-05T08:00:00+02:00') + (this.slots++ % 48) * 15 * 60_000;
    return {
      start: new Date(start).toISOString(),
      durationMin: 15,
      meetingPoint: SCENE_FORUM.meetingPoints[0],
    };
  }

  async personReport() {
    const [reporter, reported] = [await this.person(), await this.person()];
    await reporter.call('POST /users/:id/report', { params: { id: reported.id }, body: { reason: 'spam' } });
    const reports = await this.host.call('GET /person-reports');
    return reports.find((report: any) => report.reported.userId === reported.id);
  }
}
