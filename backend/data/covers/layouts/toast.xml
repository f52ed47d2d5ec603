<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="-12 -54 -12 .95; 12 56 -8 .95">
    <include part="bread-slice"/>
    <first>
      <include if-food="avocado" part="spread" main="#a9cc58"/>
      <include if-food="ricotta|cream-cheese|cottage|quark|goats|yogurt" part="spread" main="#fffaec"/>
      <include if-title="ricotta|skagen" part="spread" main="#fffaec"/>
      <include if-has="cocoa" part="spread" main="{chocolate +8}"/>
      <include if-food="hummus|(nut|almond|seed)-butter|refried" part="spread" main="{paste}"/>
      <include if-has="puree jam grated" part="spread" main="{sauce}"/>
      <include if-title="torrijas|french toast|pain perdu|eggy" part="spread" main="#e2a650"/>
      <include if-has="pulse vegetable" part="spread" main="{blend}"/>
    </first>
    <scatter of="piece" limit="3" coverage=".85" max-extent="28" area="ellipse 0 0 80 50"/>
    <row of="fried_egg" line="-30 0 32 0" count="2" scale="1.1"/>
    <scatter of="herb chilli nut aril" limit="2" count="6" area="ellipse 0 0 72 42"/>
    <scatter of="seed flakes grated" count="22" area="ellipse 0 0 70 42"/>
  </repeat>
</g>
