<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="-52 -6 12; 54 8 14">
    <first>
      <include if-title="aubergine|imam|karniyarik|papoutsakia|sheikh|vangi" part="boat" main="#e6c88c" skin="#4d2652"/>
      <include if-title="courgette|marrow|kousa|avocado|chile|jalapeno|gourd" unless-title="potato" part="boat" main="#dbe59c" skin="#3d8436"/>
      <include if-title="sweet potato|squash" part="boat" main="#f59a36" skin="#ad5530"/>
      <include if-title="potato|jacket|kumpir|bunny chow" part="boat" main="#fae6a6" skin="#b47a3e"/>
      <include part="boat" main="{vegetable +25}" skin="{vegetable -22}"/>
    </first>
    <scatter shape="curd" colour="{sauce -4}" coverage="1.7" scale="1.2" shadow="none" area="ellipse 0 0 39 80"/>
    <scatter of="grain dal" coverage="1" coat="{sauce} 30" shadow="none" area="ellipse 0 0 37 79"/>
    <scatter of="pulse protein cheese leaf aromatic | piece" form="cooked" coverage=".75" max-extent="12" area="ellipse 0 0 39 80"/>
    <scatter of="vegetable" offset="1" form="cooked" coverage=".25" max-extent="11" area="ellipse 0 0 37 78"/>
    <scatter of="yogurt" count="1" scale="1.3" area="circle 0 0 12"/>
    <scatter of="garnish" count="16" max-extent="9" area="ellipse 0 0 34 72"/>
  </repeat>
</g>
