<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl" vessel="{glaze}"/>
  <first>
    <include if-title="dahi" part="liquid" main="#fdf7e8"/>
    <include part="stew-surface"/>
  </first>
  <scatter of="vegetable" form="cooked" coverage=".3" coat="{sauce} 20" area="circle 0 0 114"/>
  <repeat at="0 -68; 66 -20; 40 56; -40 56; -66 -20">
    <circle cx="2" cy="4" r="36" fill="#2b2118" fill-opacity=".17"/>
    <first>
      <include if-food="spinach" part="sphere" main="{dough #7fae4c 55}"/>
      <include if-title="baati|litti|dahi" part="sphere" main="#e2ac5c"/>
      <include part="sphere" main="{dough +25}"/>
    </first>
  </repeat>
  <include part="garnish"/>
</g>
