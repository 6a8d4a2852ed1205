import type { GuideId } from '@/domain/guides';

import type { Guide } from './Guide';

export const SWEDISH_GUIDES: Record<GuideId, Guide> = {
  bristolScale: {
    title: 'Bristolskalan',
    summary: 'Det här säger de sju typerna',
    keyPoints: [
      'Formen säger mer om tarmens tempo än hur ofta du går på toaletten.',
      'Allt från tre gånger om dagen till tre gånger i veckan är vanligt.',
      'En förändring av ditt eget mönster betyder mer än ett enstaka besök.',
    ],
    body: `
## Därför spelar formen roll

De sju typerna i Lagom bygger på Bristolskalan och går från hårda kulor till helt flytande. Hård avföring har oftast rört sig långsamt genom tjocktarmen, och lös avföring snabbt. I en studie med 66 frivilliga följde formen passagetiden bättre än antalet toalettbesök gjorde.

## Fyra grupper

- **Hård, typ 1–2.** Tjocktarmen har arbetat långsamt.
- **Vanlig, typ 3–4.** Ungefär varannan vuxen har oftast typ 4.
- **Mjuk, typ 5.** Inget problem i sig. Forskare räknar ofta typ 3 till 5 som normala.
- **Lös, typ 6–7.** Tjocktarmen har arbetat snabbt.

## Vad är vanligt?

Mer än många tror. När friska vuxna förde dagbok i en vecka gick 98 procent på toaletten mellan tre gånger om dagen och tre gånger i veckan. Ungefär tre gånger av fyra hade avföringen normal form. Resten fördelade sig ganska jämnt mellan hård och lös.

Drygt en tredjedel fick ibland bråttom. Nästan hälften behövde ibland krysta eller kände sig inte färdiga. Lite av varje hör alltså till en helt vanlig vardag.

## När du är osäker

De flesta väljer rätt typ ungefär fyra gånger av fem. Svårast är det att skilja 2 från 3 och 5 från 6. Välj den som ligger närmast och gå vidare. En tveksam registrering gör knappt någon skillnad på en månad.

Skalan beskriver formen och inget annat. Den kan inte tala om varför något har ändrats, och en vanlig form utesluter inte att något är fel. Blod, svart avföring, feber eller svår smärta ska bedömas av vården oavsett typ.
`,
    tryThis:
      'Registrera varje toalettbesök i två veckor utan att ändra på något. Då får du ett eget utgångsläge att jämföra med.',
    sources:
      'Lewis och Heaton (1997); Popcol-studien (2010); Alimentary Pharmacology & Therapeutics (2016); Peng med flera (2022).',
  },
  fibre: {
    title: 'Fibrer',
    summary: 'Hur mycket, och hur du når dit',
    keyPoints: [
      'Råden till vuxna ligger mellan 25 och 35 gram om dagen.',
      'Öka lite i taget och drick till maten.',
      'Fibrer hjälper en del, men kan förvärra en svår förstoppning.',
    ],
    body: `
## Hur mycket är lagom?

Enligt EU:s livsmedelsmyndighet Efsa räcker 25 gram om dagen för att tarmen ska fungera normalt. De nordiska näringsrekommendationerna utgår från hur mycket du äter och landar på ungefär 25 till 35 gram. Brittiska NHS anger 30 gram.

De flesta får i sig mindre. I Norden ligger snittet på 16 till 26 gram, så ofta är det bara en eller två bra portioner som fattas.

## Här finns fibrerna

Mängderna är ungefärliga.

- **Kokta vita bönor,** drygt 1 dl: 10 g
- **Kokta kidneybönor,** drygt 1 dl: 6 g
- **Ett päron** med skal: 5,5 g
- **Ett äpple** med skal: 4,5 g
- **Hallon,** drygt 1 dl: 4 g
- **Kokta gröna ärter,** drygt 1 dl: 4 g
- **Kokta katrinplommon,** drygt 1 dl: 4 g
- **En bakad potatis** med skal: 3,5 g

Står det ”fiberkälla” på förpackningen innehåller varan minst 3 gram per 100 gram. ”Högt fiberinnehåll” betyder minst 6 gram.

## Skynda långsamt

En snabb ökning ger ofta gaser, uppblåst mage och magknip. Öka därför under några veckor och se till att dricka tillräckligt. Om magen säger ifrån kan du stanna på samma nivå ett tag.

Du behöver inte väga något. Räkna bara måltiderna som hade en bra fiberkälla och fyll i dem i Din dag. Avföringen speglar mest de senaste ett till tre dygnen, så ge förändringen lite tid.

## När mer inte är bättre

Fibrer är inte lösningen för alla. Många med svår förstoppning mår sämre av att äta mer. Gäller det dig, eller har du fått särskilda kostråd, ska du fråga vården först.

Kontakta vården genast om du är förstoppad och samtidigt har blod i avföringen, kräks, har feber, har ihållande ont eller går ner i vikt.
`,
    tryThis:
      'Välj något från listan och ät det varje dag den här veckan. Känns det bra lägger du till en sak till nästa vecka.',
    sources:
      'Efsa; Nordiska näringsrekommendationerna 2023; NHS Tayside; NIDDK; Müller-Lissner med flera (2005).',
  },
  hydration: {
    title: 'Vätska',
    summary: 'Vad det hjälper att dricka',
    keyPoints: [
      'Sex till åtta glas eller koppar om dagen passar de flesta. Te, kaffe och mjölk räknas.',
      'Mer vätska gör störst nytta om du dricker lite eller äter mer fibrer.',
      'Har du fått rådet att begränsa vätskan går det rådet först.',
    ],
    body: `
## Hur mycket behöver du?

Brittiska NHS föreslår sex till åtta glas eller koppar om dagen. Ljusgul urin är ett bra tecken på att du får i dig tillräckligt. Du behöver mer när det är varmt, när du är sjuk eller tränar länge, och om du är gravid eller ammar.

Du har kanske sett högre siffror. EU:s livsmedelsmyndighet Efsa anger 2 liter om dagen för kvinnor och 2,5 liter för män, men då ingår vattnet i maten. I Lagom är ett glas 2,5 dl.

## När du är hård i magen

Enbart vatten löser sällan problemet. En forskningsöversikt fann inga belägg för att extra vätska hjälper mot förstoppning, om man inte har vätskebrist.

Tillsammans med fibrer kan det göra mer. I en studie åt 117 vuxna med förstoppning 25 gram fibrer om dagen. De som drack ungefär två liter, i form av mineralvatten, gick oftare på toaletten och använde mindre laxermedel än de som drack ungefär en liter.

## När du är lös i magen

Nu förlorar du vätska och behöver fylla på. Drick mycket, i små klunkar om du mår illa. Hoppa över juice och läsk, och ät när du orkar. Vätskeersättning finns på apotek.

Tidiga tecken på vätskebrist är:

- törst eller torr mun
- mörk urin som luktar starkt, eller att du kissar mer sällan
- yrsel eller trötthet

Kontakta vården idag om du inte får behålla vätska eller om besvären inte ger med sig. Förvirring, svimning eller tydlig slöhet är akut.

## Alla ska inte dricka mer

Har du en hjärt- eller njursjukdom, eller har fått rådet att begränsa hur mycket du dricker? Följ då vårdens råd. De går före allt som står i appen.
`,
    tryThis: 'Drick något till varje måltid i en vecka och fyll i vattnet i Din dag på kvällen.',
    sources:
      'NHS; Efsa; Müller-Lissner med flera (2005); Anti med flera (1998); EBSCO Health Library.',
  },
  routine: {
    title: 'Vanor',
    summary: 'Tider, sittställning och vardag',
    keyPoints: [
      'Tjocktarmen kommer igång efter en måltid, så efter frukost är en bra tid.',
      'Gå när du känner att du behöver, i stället för att hålla dig.',
      'Med fötterna på en pall kan du behöva krysta mindre.',
    ],
    body: `
## Ta hjälp av kroppens rytm

När maten fyller magsäcken ökar tjocktarmen farten inom några minuter. Det är normalt att behöva gå inom ungefär en halvtimme efter en måltid. Det kan du dra nytta av genom att försöka 15 till 20 minuter efter frukost.

Kommer behovet vid någon annan tid ska du gå då. Att hålla sig kan leda till förstoppning. Du måste inte heller gå varje dag. Många friska gör inte det.

## Sitt så att det går lättare

1. Sätt fötterna på en stadig pall, så att knäna är högre än höfterna.
2. Luta dig framåt och vila armbågarna mot knäna.
3. Håll ryggen rak och släpp ut magen.
4. Fortsätt andas i stället för att hålla andan och trycka på.

I en studie med 52 friska personer gav en pall mindre krystande, bättre tömning och kortare besök. Deltagarna skattade det själva, så stödet är begränsat, men det är enkelt att prova.

Händer inget på ungefär fem minuter kan du resa dig och försöka senare. Låt telefonen vara medan du sitter, och registrera efteråt.

## Rör på dig

I nio studier med sammanlagt 680 deltagare lindrade promenader och liknande motion förstoppning. Studierna hade brister, så det är osäkert hur stor effekten är.

## Kaffet då?

Omkring tre av tio unga vuxna i en enkät svarade att kaffe sätter igång magen. Hos dem reagerade nedre delen av tjocktarmen inom fyra minuter, även på koffeinfritt. Undrar du hur det är för dig? Lägg till kaffe som egen faktor och se vad Trender hittar.

## När vanorna inte räcker

Boka en tid om egenvård inte hjälper eller om förstoppningen varar i tre veckor. Sök vård genast om du har ont i magen, kräks eller inte kan släppa gaser.
`,
    tryThis: 'Avsätt fem lugna minuter efter frukost i en vecka, med något stadigt under fötterna.',
    sources:
      'Kent Community Health NHS; StatPearls; Modi med flera (2019); Gao med flera (2019); Brown med flera (1990); NIDDK.',
  },
  stress: {
    title: 'Stress och magen',
    summary: 'Därför känns oro i magen',
    keyPoints: [
      'Tarmen och hjärnan skickar signaler åt båda hållen.',
      'Stress och besvär kan förstärka varandra. Inget av det är ditt fel.',
      'Långsam andning är enkel att prova, även om forskningen är i ett tidigt skede.',
    ],
    body: `
## En förbindelse åt två håll

Nerver leder signaler från hjärnan till tarmen och tillbaka. Vid stress brukar magsäcken sakta in medan tjocktarmen ökar farten. Det är ett skäl till att en spänd morgon kan sluta med att du får bråttom till toaletten.

Det går åt andra hållet också. När drygt 200 personer med IBS förde dagbok i fyra veckor verkade stress och besvär förstärka varandra. Det ena var inte bara en följd av det andra. Om de följs åt i din dagbok är det alltså ett mönster, inte en orsak.

## Långsam andning

En pilotstudie följde 85 personer med IBS och förstoppning. De som övade långsam andning, fyra sekunder in och sex sekunder ut, hade mindre besvär och gick oftare på toaletten efter sex veckor.

De övade en halvtimme åt gången, och studien var liten. Några minuter ger kanske mindre, men det är ett enkelt sätt att börja.

## Sömn

I en liten studie av kvinnor med IBS följdes en dålig natt av mer magsmärta, oro och trötthet dagen efter. Andra magbesvär påverkades inte. Studien gällde hur bra man sov. Lagom frågar hur länge, så skriv gärna i dagsanteckningen om natten var orolig.

## Mens

Det är vanligt att magen märks kring mensen. Av 156 friska kvinnor hade nästan tre av fyra något magbesvär före eller under mensen, och ungefär var fjärde hade diarré. Fyller du i mensdagarna blir det lättare att skilja det från stress.

## Skyll inte allt på stress

Blod, svart avföring, feber, viktnedgång eller besvär som väcker dig ska bedömas av vården, hur stressigt livet än är. Detsamma gäller en förändring som varar i tre veckor.
`,
    tryThis:
      'Sätt dig bekvämt. Andas in i fyra sekunder och ut i sex, utan att ta i. Fortsätt i tre till fem minuter.',
    sources:
      'Blanchard med flera (2008); Liu med flera (2022); Buchanan med flera (2014); Bernstein med flera (2014); NHS.',
  },
  whenToSeeDoctor: {
    title: 'När du bör söka vård',
    summary: 'Tecken att ta på allvar',
    keyPoints: [
      'Svår smärta, kraftig blödning eller svimning är akut.',
      'Svart avföring, blodig diarré eller feber ska bedömas idag.',
      'Boka alltid en tid vid blod, eller om en förändring varar i tre veckor.',
    ],
    body: `
## Ring det lokala nödnumret

- Plötslig eller svår magsmärta
- Kraftig blödning, blödning som inte slutar eller klumpar av levrat blod
- Svimning, förvirring eller andra tecken på svår vätskebrist
- Kräkningar som är blodiga eller liknar kaffesump
- Svart eller blodig avföring med magsmärta, yrsel eller svaghet
- Svart, tjärliknande avföring med magknip
- Magsmärta när varken avföring eller gaser kommer ut

## Kontakta vården idag

- Svart, tjärliknande eller mörkröd avföring
- Rött blod med lös avföring, hård avföring eller magknip
- Feber tillsammans med magbesvär
- Förstoppning med kräkningar, ihållande smärta eller viktnedgång
- Du får inte behålla vätska, eller vätskebristen ger inte med sig

## Boka en tid inom några dagar

- Rött blod i andra fall
- Du går ner i vikt utan att veta varför
- Du vaknar av diarré eller magsmärta
- Förstoppning eller ändrade avföringsvanor i tre veckor
- Diarré som inte är bättre efter två dagar

Vid diarré ska du ta kontakt samma dag om den har pågått i över en vecka eller kommer efter antibiotika, eller om du är gravid, äldre eller har en kronisk sjukdom.

## Förklara inte bort det

Lite blod vid ett enda tillfälle är sällan allvarligt, men det kan bara en undersökning avgöra. Järn, rödbetor och blåbär kan färga avföringen, men du kan ändå inte veta säkert genom att titta. Berätta för vården vad du har ätit och vilka läkemedel du tar. Sluta inte med ett ordinerat läkemedel på egen hand.

Där råden skiljer sig åt har vi valt det försiktigare. Sök vård om något oroar dig, även om det inte står här.

## Få ut mer av besöket

Minnet är opålitligt. I en studie stämde det patienterna berättade på mottagningen ofta dåligt med deras egna dagböcker. Ta med din dagbok, berätta när förändringen började och nämn om någon i släkten har haft tarmcancer.
`,
    tryThis:
      'Öppna Trender och tryck på Underlag inför ett planerat besök. Första sidan ger vården en överblick på någon minut.',
    sources: 'NHS; Mayo Clinic; NIDDK; Viss, Region Stockholm; Läkartidningen (2018).',
  },
};
