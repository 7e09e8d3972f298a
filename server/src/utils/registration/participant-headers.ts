import type { ParticipantField } from '@core/types/participant-columns';
import { headerKey, type HeaderSynonyms, names } from '../tables/read-table';

/** The attendee's own columns come before plainer ones, which a shop's export uses for the buyer. */
export const PARTICIPANT_HEADERS: HeaderSynonyms<ParticipantField> = {
  email: names(
    'attendee email, attendee email address, ticket email, participant email, guest email, teilnehmer e-mail, ' +
      'e-mail des teilnehmers, email, email address, emails, email addresses, your email, your email address, work email, ' +
      'mail, mail address, e-mail-adresse, adresse e-mail, adresse mail, courriel, correo, correo electrónico, ' +
      'dirección de correo electrónico, indirizzo email, e-mailadres, e-post, buyer email, purchaser email, order email',
  ),
  buyerEmail: names('buyer email, purchaser email, order email, email, email address'),
  name: names(
    'attendee name, ticket full name, participant name, guest name, full name, display name, name, your name, ' +
      'your full name, nom complet, nombre completo, naam, nome',
  ),
  firstName: names(
    'attendee first name, ticket first name, first name, given name, forename, vorname, prénom, nombre, voornaam',
  ),
  lastName: names(
    'attendee last name, ticket last name, last name, family name, surname, nachname, nom, apellidos, apellido, ' +
      'achternaam, cognome',
  ),
  organisation: names(
    'attendee company, ticket company name, organisation, organization, company, company name, affiliation, ' +
      'institution, employer, firma, unternehmen, société, entreprise, empresa, bedrijf, azienda',
  ),
  title: names('job title, ticket job title, position, title, fonction, cargo, functie'),
  role: names('role, forum role, participant role, rolle, rol, ruolo'),
  status: names(
    'attendee status, approval status, void status, ticket status, registration status, order status, status, statut, estado',
  ),
};

const SOURCES: Record<string, string[]> = {
  Eventbrite: ['order', 'attendeestatus'],
  pretix: ['ordercode', 'positionid'],
  Tito: ['ticketemail', 'voidstatus'],
  Luma: ['apiid', 'approvalstatus'],
  'Google Forms': ['timestamp'],
};

/** The registration service that writes these headers. */
export function sourceOf(headers: string[]): string | null {
  const keys = new Set(headers.map(headerKey));
  return Object.keys(SOURCES).find((source) => SOURCES[source]?.every((key) => keys.has(key))) ?? null;
}
