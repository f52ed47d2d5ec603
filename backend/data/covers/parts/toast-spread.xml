<!-- The spread under the toppings of toast or a cracker. -->
<g>
  <first>
    <include if-food="avocado" part="spread" main="#a9cc58"/>
    <include if-food="ricotta|cream-cheese|cottage|quark|goats|yogurt" part="spread" main="#fffaec"/>
    <include if-title="ricotta|skagen" part="spread" main="#fffaec"/>
    <include if-title="yeast extract" part="spread" main="#7a431c"/>
    <include if-has="cocoa" part="spread" main="{chocolate +8}"/>
    <include if-food="hummus|(nut|almond|seed)-butter|refried|tahini" part="spread" main="{paste}"/>
    <include if-has="puree jam grated" part="spread" main="{sauce}"/>
    <include if-title="torrijas|french toast|pain perdu|eggy" part="spread" main="#e2a650"/>
    <include if-has="pulse vegetable" part="spread" main="{blend}"/>
  </first>
</g>
