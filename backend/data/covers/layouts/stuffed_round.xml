<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="-44 -60; 60 -44 20; 44 60 50; -60 44 -20">
    <first>
      <include if-title="mushroom|portobello" unless-title="pepper|tomatoes" part="vegetable-cup" main="#7d5233"/>
      <include if-title="pepper|tomato|gemista|apple" part="vegetable-cup" main="#df3d28"/>
      <include part="vegetable-cup" main="{piece}"/>
    </first>
    <first>
      <circle if-title="herby tofu|ricotta" r="36" fill="#fdf5df"/>
      <circle r="36" fill="{sauce #e9b35e 35 -8}"/>
    </first>
    <scatter of="grain dal oat flour" coverage="1.2" coat="{sauce} 30" shadow="none" area="circle 0 0 39"/>
    <scatter of="piece" offset="1" form="cooked" coverage=".55" max-extent="10" area="circle 0 0 38"/>
    <scatter of="fried_egg" count="1" area="circle 0 0 3"/>
    <scatter of="garnish" count="9" max-extent="9" area="circle 0 0 34"/>
  </repeat>
</g>
