<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="bowl"/>
  <circle r="114" fill="{sauce -14}"/>
  <first>
    <scatter if-has="pasta" if-food="passata|tomatoes-canned|tomato-puree|sun-dried|roasted-red" unless-title="fredda|salad" of="pasta" limit="1" coverage="1.05" scale="1.25" coat="{sauce #f0701a 35} 52" area="circle 0 0 121"/>
    <scatter if-has="pasta" of="pasta" limit="1" coverage="1.05" scale="1.25" coat="{sauce +10} 26" area="circle 0 0 121"/>
    <include if-has="noodle" part="noodle-nest" main="{noodle sauce 27 +6}"/>
    <include if-has="grain" part="grain-bed" main="{grain sauce 40}"/>
    <scatter shape="gnocchi" colour="{dough #f7cd6a 30 sauce 14}" coverage=".78" scale="1.2" area="circle 0 0 118"/>
  </first>
  <scatter shape="spot" colour="{sauce}" count="26" shadow="none" area="circle 0 0 104"/>
  <scatter of="piece" form="cooked" coverage=".26" coat="{sauce} 8" area="circle 0 0 110"/>
  <include part="garnish"/>
</g>
