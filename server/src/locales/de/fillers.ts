import type { Phrases } from '../phrases'

export const fillers: Phrases['fillers'] = `
  der die das den dem des dass da dabei dafür damit dazu daran darauf darin darüber davon denn
  dann doch ja also aber auch so um zu zum zur an am ans auf aufs aus bei beim im in ins mit von
  vom für fürs gegen durch ab hin je pro während innerhalb laut wegen bezüglich
  hinsichtlich samt ob wenn weil falls was wie womit worum worauf wovon wofür wobei hier drauf
  rein

  ich mir mich mein meine meinen meinem meiner meines wir uns unser unsere unseren unserem unserer
  du dir dich dein deine er es s ihn ihnen sich selbst jede jeder jedes jeden jedem beide beiden
  etwas irgendwas irgendetwas einzelnen einzelne jeweils jeweiligen ganze ganzen ganz sämtliche
  sämtlichen ne nen

  bin bist ist sind sei sein wäre wären habe hab hast hat haben hätte hätten gehabt worden würde
  würden gibt gibts gib geht gehen gehe ging kommt kommen kam kamen gekommen steht stehen liegt
  liegen lag lagen sitzt sitzen saß fällt fallen gefallen fielen sag sage sagen sagt sagst erzähl
  erzähle wissen weißt wüsste möchte möchten will wollte mag interessiert interessieren frage
  fragen glaube denke meinst verrate verraten zeigt zeigte zeigten gezeigt scheint bleibt
  verwendet benutzt eingesetzt angewendet genutzt besitze halte betreue führe fahre fahren
  vorhanden enthält enthalten aufweisen weist weisen ergab ergeben beträgt betrug ausgefallen
  aussieht such suche suchen durchsuche taucht vorkommt

  bitte danke dank hallo hi hey moin servus grüß guten-Morgen/Tag/Abend liebe lieber sorry mal
  einmal nochmal noch-mal/einmal noch-gleich kurz kurze kurzen schnell eben halt eigentlich
  überhaupt genau ungefähr etwa circa ca rund wohl vielleicht eventuell wirklich tatsächlich sehr
  ziemlich besonders eher recht richtig echt bisschen ein-bisschen gern gerne schon bereits bisher
  bisherige bisherigen bislang bis-jetzt/heute inzwischen mittlerweile wieder immer gleich bald
  demnächst na nun ach äh hm einfach sonst soweit weit so-weit allgemein generell unbedingt
  möglichst lange länger zusammen früh Vormittag Nachmittag Mittag Abend vormittags nachmittags
  mittags abends morgens Assistent App

  kannst/könntest-du können/könnten-Sie kannst könntest ich-weiß ich-weiß-nicht
  ich-weiß-nicht-mehr ich-weiß-gar-nicht-mehr weiß-nicht weiß-nicht-mehr keine-Ahnung nicht-sicher
  oder-nicht hab/habe-vergessen muss-wissen was-steht-in/im/zu/über schau guck hilf-mir
  wie-hoch/schlimm/gut pro/am-Tag täglich tägliche täglichen vor-allem

  Wert Werte Werten Zahl Zahlen Ergebnis Ergebnisse Daten Angaben Statistik Aufzeichnungen
  Tagebuch Journal Protokoll Anzeichen Zeichen Hinweise Hinweis Verdacht Fall Fälle Belastung
  belastet Druck Last Niveau natürliche natürlichen natürlicher Produkt Produkte Präparat Zeit
  Zeitraum Zeitpunkt Befund Befunde Beobachtungen Bewertung bewertet Thema Sachen Dinge Nummer Nr
  Namen sortiert sortiere Reihenfolge Rangliste aufgeschlüsselt aufgeteilt volle vollen frische
  frischen Imkerei Bestand Bereich gib-mir von-5/fünf gehts isses hats wars ausgestattet besteht
  angezeigt trägt tragen
`
