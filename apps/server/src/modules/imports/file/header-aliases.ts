import type { ImportField } from "@tidyshift/domain/schemas/imports";

/** Comma-separated headers that are recognized besides a field's label in each language. An earlier one takes precedence. */
export const HEADER_ALIASES: Record<ImportField, string> = {
  client:
    "client name, customer, customer name, Kundenname, Auftraggeber, nom du client, nombre del cliente, nome del cliente, nome do cliente, naziv klijenta, kupac, ime stranke, naročnik, company, Firma, société, empresa, azienda, tvrtka, podjetje",
  contactEmail:
    "client email, customer email, Kunden-E-Mail, e-mail de contact, email de contacto, correo electrónico de contacto, email de contato, email contatto, kontakt e-pošta, e-mail kontakta, kontaktni e-mail",
  site: "site name, Objektname, nom du site, nombre del centro, nome della sede, nome do local, naziv objekta, location, property, building, Standort, Einsatzort, Liegenschaft, chantier, lieu, sitio, ubicación, cantiere, sito, lokacija",
  address:
    "site address, street address, Anschrift, Objektadresse, domicilio, endereço, street, Straße, rue, calle, via, rua, ulica",
  // A bare "No." or "Nr." is omitted, because it usually numbers the rows.
  houseNumber:
    "house no, street number, street no, Hausnr, HNr, n° de rue, numéro de voie, número de calle, civico, n. civico, nº de porta, kbr, kućni br, hišna št",
  postcode: "postal code, zip, zip code, Postleitzahl, CP",
  city: "town, Stadt, commune, localidad, población, comune, località, cidade, mjesto, mesto",
  latitude: "lat, Breite, zemljopisna širina, širina",
  longitude:
    "lng, lon, long, Länge, zemljopisna dužina, geografska dolžina, dužina, dolžina",
  pricePerVisit:
    "Preis pro Besuch, Preis je Einsatz, Preis pro Reinigung, prix par visite, prix par intervention, prezzo per intervento, prezzo per visita, cijena po posjetu, price, Preis, prix, precio, prezzo, preço, cijena, cena",
  instructions:
    "Anweisung, Arbeitsanweisungen, Hinweise, indicaciones, uputstva",
  accessNotes:
    "access, Zugang, Zugangsinfos, Zutritt, accès, notes d’accès, consignes d’accès, acceso, accesso, note d’accesso, acesso, pristup, bilješke o pristupu, napomene za pristup, dostop, opombe za dostop",
  name: "full name, nombre y apellidos, last name, surname, Nachname, Familienname, nom de famille, apellidos, apellido, cognome, apelido, sobrenome, prezime, priimek, nom, nombre, nome, ime, naziv, employee, Mitarbeiter, salarié, empleado, dipendente, funcionário, zaposlenik, zaposleni",
  firstName: "given name, forename, nome próprio",
  email:
    "email address, mail, E-Mail-Adresse, adresse e-mail, adresse mail, courriel, correo electrónico, indirizzo email, posta elettronica, endereço de email, correio eletrónico, e-mail adresa, adresa e-pošte, e-naslov, e-poštni naslov, elektronska pošta",
  phone:
    "phone number, telephone, tel, Telefonnummer, numéro de téléphone, número de teléfono, numero di telefono, broj telefona, telefonska številka, mobile, Handy, Mobil, portable, móvil, cellulare, telemóvel, mobitel, GSM",
  role: "Funktion, fonction, función, cargo, papel",
  hourlyCost:
    "hourly rate, hourly wage, cost per hour, Stundenlohn, Stundenkosten, Kosten pro Stunde, taux horaire, coste/hora, costo por hora, paga oraria, custo/hora, custo horário, trošak sata, satnica, strošek ure, urna postavka, urni strošek",
  cleaners:
    "cleaner, Reinigungskraft, agent, agents d’entretien, limpiador, limpiadoras, addetto, addetti alle pulizie, profissional, čistač, čistačice, čistilec, čistilke, employees, employee, staff, team, Personal, Mitarbeiter, intervenants, empleados, operatori, funcionários, radnici, delavci",
  weekdays:
    "weekday, days of the week, days, day, Wochentag, Tage, Tag, jours, jour, días, día, giorni, giorno, dani, dnevi, dan",
  start:
    "start time, Startzeit, Anfang, heure de début, hora de inicio, ora di inizio, ora inizio, vrijeme početka, čas začetka",
  end: "end time, finish, Endzeit, heure de fin, hora de fin, ora di fine, ora fine, hora de fim, završetak, vrijeme završetka, čas konca",
  from: "start date, from date, valid from, von, gültig ab, Startdatum, de, à partir du, date de début, fecha de inicio, da, dalle, data inizio, data di inizio, data de início, datum početka, datum začetka",
  until:
    "end date, until date, valid until, to, gültig bis, Enddatum, à, jusqu’au, date de fin, fecha de fin, alle, fino al, data fine, data di fine, data de fim, datum završetka, datum konca",
};
